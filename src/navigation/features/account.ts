import { SignInScreen } from "@/screens/auth/SignInScreen";
import { ProfileScreen } from "@/screens/profile/ProfileScreen";
import type { Feature } from "../feature";

export const accountFeature: Feature = {
    screens: { SignIn: { component: SignInScreen, path: "sign-in", isModal: true } },
    tabs: { Profile: { component: ProfileScreen } },
};
