import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { ReportTarget } from "@/components/feedback/ReportSheet";
import { useUser } from "@/hooks/useAccount";
import { useDeleteComment } from "@/hooks/useComments";
import { useConfirm } from "@/hooks/useConfirm";
import { useConfirmBlock } from "@/hooks/useConfirmBlock";
import { useDayLabel } from "@/hooks/useDayLabel";
import { useDeleteDiary, useDeleteEntry } from "@/hooks/useDiaries";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import type { Schemas } from "@/types/api";
import type { Diary, DiaryEntry } from "@/types/diary";
import { toast } from "@/utils/toast";
import type { OptionMenu } from "./OptionsSheet";

type MenuOption = OptionMenu["options"][number];

interface DiaryMenus {
    buildDiaryMenu(): OptionMenu;
    buildEntryMenu(entry: DiaryEntry): OptionMenu;
    buildCommentMenu(comment: Schemas["Comment"]): OptionMenu;
}

/** The author of a diary or comment can change it; anyone else can report it or block its author. */
export function useDiaryMenus(diary: Diary, onReport: (target: ReportTarget) => void): DiaryMenus {
    const { t } = useTranslation(["diaries", "common"]);
    const navigation = useNavigation();
    const userId = useUser()?.id;
    const getDayLabel = useDayLabel();
    const requireAccount = useRequireAccount();
    const confirm = useConfirm();
    const confirmBlock = useConfirmBlock();
    const deleteDiary = useDeleteDiary();
    const deleteEntry = useDeleteEntry();
    const deleteComment = useDeleteComment(diary.id);
    const diaryId = diary.id;

    function buildDeleteOption(
        label: string,
        question: { title: string; message?: string },
        onConfirm: () => void,
    ): MenuOption {
        async function confirmDeletion(): Promise<void> {
            if (await confirm({ ...question, confirmLabel: t("common:actions.delete"), isDestructive: true }))
                onConfirm();
        }
        return { label, icon: "trash", isDestructive: true, onPress: confirmDeletion };
    }

    function buildReaderOptions(target: ReportTarget, author: Schemas["PublicUser"]): MenuOption[] {
        const onBlocked = author.id === diary.authorId ? navigation.goBack : undefined;
        return [
            {
                label: t(`report.titles.${target.type}`),
                icon: "flag",
                onPress: () => requireAccount(() => onReport(target)),
            },
            {
                label: t("block.action", { nickname: author.nickname }),
                icon: "ban",
                isDestructive: true,
                onPress: () => requireAccount(() => confirmBlock(author, onBlocked)),
            },
        ];
    }

    function leaveDeletedDiary(): void {
        toast.success(t("detail.deleted"));
        navigation.goBack();
    }

    const deleteDiaryOption = buildDeleteOption(
        t("detail.deleteDiary"),
        { title: t("detail.deleteDiaryTitle"), message: t("detail.deleteDiaryText") },
        () => deleteDiary.mutate(diaryId, { onSuccess: leaveDeletedDiary }),
    );

    return {
        buildDiaryMenu() {
            const addOption: MenuOption = {
                label: t("detail.addEntry"),
                icon: "add",
                onPress: () => navigation.navigate("DiaryEditor", { diaryId }),
            };
            const options =
                userId === diary.authorId
                    ? [addOption, deleteDiaryOption]
                    : buildReaderOptions({ type: "diary", id: diaryId }, diary.author);
            return { title: t("detail.more"), options };
        },
        buildEntryMenu(entry) {
            const editOption: MenuOption = {
                label: t("detail.editEntry"),
                icon: "pencil",
                onPress: () => navigation.navigate("DiaryEditor", { diaryId, entryId: entry.id }),
            };
            const question = { title: t("detail.deleteEntryTitle"), message: t("detail.deleteEntryText") };
            const deleteOption = buildDeleteOption(t("detail.deleteEntry"), question, () => deleteEntry.mutate(entry));
            return {
                title: getDayLabel(entry.dayNumber),
                options: [editOption, diary.entries.length > 1 ? deleteOption : deleteDiaryOption],
            };
        },
        buildCommentMenu({ id, author }) {
            const deleteOption = buildDeleteOption(t("comments.delete"), { title: t("comments.deleteTitle") }, () =>
                deleteComment.mutate(id),
            );
            return {
                title: author.nickname,
                options: userId === author.id ? [deleteOption] : buildReaderOptions({ type: "comment", id }, author),
            };
        },
    };
}
