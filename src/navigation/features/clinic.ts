import { ClinicBookingsScreen } from "@/screens/clinic/ClinicBookingsScreen";
import { ClinicDoctorsScreen } from "@/screens/clinic/ClinicDoctorsScreen";
import { ClinicProfileEditorScreen } from "@/screens/clinic/ClinicProfileEditorScreen";
import { ClinicStatementScreen } from "@/screens/clinic/ClinicStatementScreen";
import { ListingEditorScreen } from "@/screens/clinic/ListingEditorScreen";
import { NewListingScreen } from "@/screens/clinic/NewListingScreen";
import type { Feature } from "../feature";

export const clinicFeature: Feature = {
    screens: {
        ClinicBookings: { component: ClinicBookingsScreen, path: "clinic/bookings", requiresAccount: true },
        ClinicDoctors: { component: ClinicDoctorsScreen, path: "clinic/doctors", requiresAccount: true },
        ClinicStatement: { component: ClinicStatementScreen, path: "clinic/statement", requiresAccount: true },
        ClinicProfileEditor: {
            component: ClinicProfileEditorScreen,
            path: "clinic/profile",
            requiresAccount: true,
            isModal: true,
        },
        NewListing: { component: NewListingScreen, path: "clinic/new-listing", requiresAccount: true, isModal: true },
        ListingEditor: {
            component: ListingEditorScreen,
            path: "clinic/listings/:listingId",
            requiresAccount: true,
            isModal: true,
        },
    },
};
