import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { Avatar } from "@/components/photo/Avatar";
import { useUser } from "@/hooks/useAccount";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useQueueSummary } from "@/hooks/useReviewQueues";
import type { Schemas } from "@/types/api";
import { QUEUE_NAMES, type QueueName } from "@/types/review";
import { QueueTiles } from "./components/queues/QueueTiles";
import { QUEUE_VIEWS } from "./components/queues/queueViews";

export function QueuesScreen(): ReactNode {
    const { t } = useTranslation("review");
    const { formatElapsed } = useDateFormat();
    const user = useUser();
    const { data: summary } = useQueueSummary();
    const [queueName, setQueueName] = useState<QueueName>("verifications");
    const QueueView = QUEUE_VIEWS[queueName];

    function describeBacklog(totals: Schemas["QueueSummary"]): string {
        const count = QUEUE_NAMES.reduce((total, name) => total + totals[name].count, 0);
        const [oldestAt] = QUEUE_NAMES.flatMap((name) => totals[name].oldestAt ?? []).sort();
        return oldestAt ? t("queues.waiting", { count, age: formatElapsed(oldestAt) }) : t("queues.nothingWaiting");
    }

    return (
        <Screen
            title={t("queues.title")}
            subtitle={summary ? describeBacklog(summary) : t("queues.subtitle")}
            headerRight={user && <Avatar name={user.nickname} photoKey={user.avatarKey} />}
        >
            <QueueView tiles={<QueueTiles summary={summary} selectedName={queueName} onSelect={setQueueName} />} />
        </Screen>
    );
}
