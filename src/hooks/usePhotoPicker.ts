import { Camera } from "expo-camera";
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { preparePhoto, type LocalPhoto, type PickedPhoto } from "@/utils/localPhoto";
import { toast } from "@/utils/toast";
import { useDiscardCacheFile } from "./useDiscardCacheFile";

const DEFAULT_FILE_NAME = "photo.jpg";

interface PhotoPickerOptions {
    /** The most photos that one pick returns. */
    maxCount?: number;
    /** Receives at least one photo. */
    onPick(photos: LocalPhoto[]): unknown;
}

export interface PhotoPickerController {
    step: "closed" | "source" | "camera";
    isPreparing: boolean;
    /** True once the system has refused the camera and will not ask again. */
    isCameraBlocked: boolean;
    /** Photos whose pick was interrupted when Android destroyed the activity. */
    recoveredPhotos: PickedPhoto[];
    /** Opens the choice between camera and library. */
    open(): void;
    close(): void;
    /** Opens the library instead if the camera permission is refused. */
    openCamera(): Promise<void>;
    openLibrary(): Promise<void>;
    acceptPhotos(photos: PickedPhoto[]): Promise<void>;
}

function toPickedPhoto({ uri, fileName }: ImagePickerAsset): PickedPhoto {
    return { uri, fileName: fileName ?? DEFAULT_FILE_NAME };
}

/** The state of a `<PhotoPicker>`. Photos reach `onPick` converted and resized for upload. */
export function usePhotoPicker({ maxCount = 1, onPick }: PhotoPickerOptions): PhotoPickerController {
    const { t } = useTranslation("photos");
    const discardCacheFile = useDiscardCacheFile();
    const [step, setStep] = useState<PhotoPickerController["step"]>("closed");
    const [isPreparing, setIsPreparing] = useState(false);
    const [isCameraBlocked, setIsCameraBlocked] = useState(false);
    const [recoveredPhotos, setRecoveredPhotos] = useState<PickedPhoto[]>([]);

    // The restart loses the screen that asked for the photos, so they are offered and never added unasked.
    useEffect(() => {
        void getPendingResultAsync().then((result) => {
            if (result && "assets" in result && result.assets) setRecoveredPhotos(result.assets.map(toPickedPhoto));
        });
    }, []);

    async function acceptPhotos(pickedPhotos: PickedPhoto[]): Promise<void> {
        setStep("closed");
        setRecoveredPhotos([]);
        setIsPreparing(true);
        if (pickedPhotos.length > maxCount) toast.info(t("picker.limitReached", { count: maxCount }));
        const photos: LocalPhoto[] = [];
        // One at a time: a decoded 48-megapixel photo takes about 200 MB.
        for (const pickedPhoto of pickedPhotos.slice(0, maxCount)) {
            try {
                photos.push(await preparePhoto(pickedPhoto));
            } catch {
                toast.error(t("picker.unreadable", { fileName: pickedPhoto.fileName }));
            }
            // The camera's or picker's copy still holds the photo's location metadata.
            discardCacheFile(pickedPhoto.uri);
        }
        setIsPreparing(false);
        if (photos.length > 0) onPick(photos);
    }

    async function openLibrary(): Promise<void> {
        setStep("closed");
        const result = await launchImageLibraryAsync({
            mediaTypes: ["images"],
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
        }).catch(() => void toast.error(t("picker.libraryFailed")));
        if (result?.assets) await acceptPhotos(result.assets.map(toPickedPhoto));
    }

    async function openCamera(): Promise<void> {
        setStep("closed");
        const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
        setIsCameraBlocked(!granted && !canAskAgain);
        if (granted) return setStep("camera");
        toast.info(t("picker.cameraRefused"));
        await openLibrary();
    }

    return {
        step,
        isPreparing,
        isCameraBlocked,
        recoveredPhotos,
        open: () => setStep("source"),
        close: () => setStep("closed"),
        openCamera,
        openLibrary,
        acceptPhotos,
    };
}
