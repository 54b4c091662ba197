import { ClinicApplicationScreen } from "@/screens/providers/ClinicApplicationScreen";
import { DoctorApplicationScreen } from "@/screens/providers/DoctorApplicationScreen";
import { DoctorClinicsScreen } from "@/screens/providers/DoctorClinicsScreen";
import { DoctorIdentityEditorScreen } from "@/screens/providers/DoctorIdentityEditorScreen";
import { DoctorProfileEditorScreen } from "@/screens/providers/DoctorProfileEditorScreen";
import { ProviderApplicationScreen } from "@/screens/providers/ProviderApplicationScreen";
import type { Feature } from "../feature";

export const providerFeature: Feature = {
    screens: {
        ProviderApplication: { component: ProviderApplicationScreen, path: "apply", requiresAccount: true },
        ClinicApplication: {
            component: ClinicApplicationScreen,
            path: "apply/clinic",
            requiresAccount: true,
            isModal: true,
        },
        DoctorApplication: {
            component: DoctorApplicationScreen,
            path: "apply/doctor",
            requiresAccount: true,
            isModal: true,
        },
        DoctorProfileEditor: {
            component: DoctorProfileEditorScreen,
            path: "doctor/profile",
            requiresAccount: true,
            isModal: true,
        },
        DoctorIdentityEditor: {
            component: DoctorIdentityEditorScreen,
            path: "doctor/identity",
            requiresAccount: true,
            isModal: true,
        },
        DoctorClinics: { component: DoctorClinicsScreen, path: "doctor/clinics", requiresAccount: true },
    },
};
