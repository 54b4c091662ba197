export type ClinicParams = {
    ClinicBookings: { date?: string } | undefined;
    ClinicProfileEditor: undefined;
    ClinicDoctors: undefined;
    ClinicStatement: undefined;
    NewListing: undefined;
    ListingEditor: { listingId: string };
};
