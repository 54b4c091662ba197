export type FaceSeries = "eye-a" | "eye-b" | "nose-a" | "nose-b" | "skin-a" | "skin-b";

export type Framing = "square" | "closeUp";

/** An invented diary. */
export interface Story {
    treatmentSlug: string;
    /** Title of the last entry. */
    title: string;
    /** Entry text by day number. */
    entries: Record<number, string>;
    /** Gives each entry the photo of the series that matches its day. */
    faces?: [FaceSeries, Framing];
    /** Name of one illustration for the last entry. */
    artwork?: string;
    /** By default a redeemed order verifies the diary, where one fits. */
    isUnverified?: boolean;
    /** By default the diary is published. */
    reviewState?: "pending" | "rejected";
    isByTestConsumer?: boolean;
    /** Links the diary to an order at the demo clinic that does badly, where one fits. */
    isComplaint?: boolean;
    /** Readers' questions, each optionally followed by the author's reply. */
    comments?: [question: string, reply?: string][];
}
