import { purgeRateLimitsJob } from "@/http/rate-limit";
import type { Job } from "@/jobs/job";
import { unlockAbandonedJobsJob } from "@/jobs/unlock-abandoned-jobs";
import { accountsModule } from "@/modules/accounts/module";
import { articlesModule } from "@/modules/articles/module";
import { catalogModule } from "@/modules/catalog/module";
import { favouritesModule } from "@/modules/catalog/favourites/module";
import { catalogManagementModule } from "@/modules/catalog/management/module";
import { consultationsModule } from "@/modules/consultations/module";
import { diariesModule } from "@/modules/diaries/module";
import { recoveryModule } from "@/modules/diaries/recovery/module";
import { faceAnalysesModule } from "@/modules/face-analyses/module";
import { homeModule } from "@/modules/home/module";
import { mediaModule } from "@/modules/media/module";
import { moderationModule } from "@/modules/moderation/module";
import { articleEditingModule } from "@/modules/moderation/articles/module";
import { contentModerationModule } from "@/modules/moderation/content/module";
import { notificationsModule } from "@/modules/notifications/module";
import { ordersModule } from "@/modules/orders/module";
import { claimsModule } from "@/modules/orders/claims/module";
import { orderConsoleModule } from "@/modules/orders/console/module";
import { feedbackModule } from "@/modules/orders/feedback/module";
import { profileModule } from "@/modules/profile/module";
import { searchModule } from "@/modules/search/module";
import type { ServerModule } from "@/server-module";

export const serverModules: ServerModule[] = [
    accountsModule,
    mediaModule,
    notificationsModule,
    catalogModule,
    favouritesModule,
    catalogManagementModule,
    ordersModule,
    orderConsoleModule,
    claimsModule,
    feedbackModule,
    diariesModule,
    recoveryModule,
    faceAnalysesModule,
    articlesModule,
    consultationsModule,
    searchModule,
    homeModule,
    moderationModule,
    contentModerationModule,
    articleEditingModule,
    profileModule,
];

export const serverJobs: Job[] = [
    purgeRateLimitsJob,
    unlockAbandonedJobsJob,
    ...serverModules.flatMap(({ jobs = [] }) => jobs),
];
