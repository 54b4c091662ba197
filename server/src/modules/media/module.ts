import type { ServerModule } from "@/server-module";
import { deletePhotoFilesJob } from "./attachments";

export const mediaModule: ServerModule = { routers: [], jobs: [deletePhotoFilesJob] };
