import type { ScreenProps } from "@/navigation/types";
import type { Schemas } from "@/types/api";

type Link = NonNullable<Schemas["Notification"]["link"]>;

/** Opens the screen that a notification concerns. */
export function openLink(navigation: ScreenProps<"Notifications">["navigation"], link: Link): void {
    const id = link.id ?? "";
    const openers: Record<Link["type"], () => void> = {
        order: () => navigation.navigate("OrderDetail", { orderId: id }),
        claim: () => navigation.navigate("ClaimDetail", { claimId: id }),
        diary: () => navigation.navigate("DiaryDetail", { diaryId: id }),
        my_diaries: () => navigation.navigate("MyDiaries"),
        conversation: () => navigation.navigate("Chat", { conversationId: id }),
        application: () => navigation.navigate("ProviderApplication"),
        invitations: () => navigation.navigate("DoctorClinics"),
        clinic_bookings: () => navigation.navigate("ClinicBookings"),
        clinic_doctors: () => navigation.navigate("ClinicDoctors"),
        aftercare: () => navigation.navigate("Aftercare", { orderId: id }),
    };
    openers[link.type]();
}
