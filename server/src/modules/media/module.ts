import type { ServerModule } from "@/server-module";
import { deletePhotoFilesJob } from "./attachments";
import { mediaRoutes } from "./routes";
import { purgeUnattachedPhotos } from "./uploads";

export const mediaModule: ServerModule = {
    routers: [mediaRoutes],
    jobs: [
        deletePhotoFilesJob,
        { name: "purge_unattached_photos", schedule: "27 * * * *", run: purgeUnattachedPhotos },
    ],
};
