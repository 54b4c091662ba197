import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { common } from "@/locales/en/common";
import type { AccountParams } from "./params/account";
import type { ArticleParams } from "./params/articles";
import type { CatalogParams } from "./params/catalog";
import type { ClaimParams } from "./params/claims";
import type { ClinicParams } from "./params/clinic";
import type { ConsultationParams } from "./params/consultations";
import type { DiaryParams } from "./params/diaries";
import type { DiscoveryParams } from "./params/discovery";
import type { EvidenceParams } from "./params/evidence";
import type { FaceParams } from "./params/face";
import type { OrderParams } from "./params/orders";
import type { ProviderParams } from "./params/providers";
import type { ReviewParams } from "./params/review";

export type TabName = keyof typeof common.tabs;

export type TabParams = Record<TabName, undefined>;

export type RootStackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
    ArticleParams &
    CatalogParams &
    ClaimParams &
    ClinicParams &
    ConsultationParams &
    DiaryParams &
    DiscoveryParams &
    EvidenceParams &
    FaceParams &
    OrderParams &
    ProviderParams &
    ReviewParams;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
        interface RootParamList extends RootStackParams {}
    }
}
