import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Chip } from "@/components/button/Chip";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useDoctorInbox } from "@/hooks/useConversations";
import { useDoctorDesignRequests } from "@/hooks/useDesignRequests";
import type { Conversation, DesignRequest, InboxFilter } from "@/types/consultations";
import { ConversationRow } from "./components/ConversationRow";
import { DesignRequestCard } from "./components/DesignRequestCard";

const SECTIONS = ["unanswered", "all", "requests"] as const;
const REQUEST_STATES = ["open", "answered", "closed"] as const;

type Section = (typeof SECTIONS)[number];

function EmptySection({ section }: { section: Section }): ReactNode {
    const { t } = useTranslation("consultations");
    return (
        <EmptyState
            artworkName="consultation"
            title={t(`inbox.empty.${section}.title`)}
            text={t(`inbox.empty.${section}.text`)}
        />
    );
}

function renderConversation(conversation: Conversation): ReactElement {
    return <ConversationRow conversation={conversation} />;
}

function ConversationList({ filter }: { filter: InboxFilter }): ReactNode {
    return (
        <PagedList
            query={useDoctorInbox(filter)}
            layout="grouped"
            renderItem={renderConversation}
            empty={<EmptySection section={filter} />}
        />
    );
}

function RequestList(): ReactNode {
    const { t } = useTranslation("consultations");
    const [selectedState, setSelectedState] = useState<DesignRequest["state"]>("open");
    return (
        <PagedList
            query={useDoctorDesignRequests(selectedState)}
            header={
                <HorizontalScroller className="gap-2 pb-2.5">
                    {REQUEST_STATES.map((state) => (
                        <Chip
                            key={state}
                            label={t(`request.states.${state}`)}
                            isSelected={state === selectedState}
                            onPress={() => setSelectedState(state)}
                        />
                    ))}
                </HorizontalScroller>
            }
            renderItem={(request) => <DesignRequestCard request={request} />}
            empty={<EmptySection section="requests" />}
        />
    );
}

export function DoctorInboxScreen(): ReactNode {
    const { t } = useTranslation(["consultations", "common"]);
    const navigation = useNavigation();
    const [section, setSection] = useState<Section>("unanswered");
    return (
        <Screen
            title={t("common:tabs.DoctorInbox")}
            headerRight={
                <Button
                    variant="gray"
                    size="medium"
                    label={t("inbox.editProfile")}
                    onPress={() => navigation.navigate("DoctorProfileEditor")}
                />
            }
        >
            <View className="px-4 pb-2.5">
                <SegmentedControl<Section>
                    options={SECTIONS.map((value) => ({ value, label: t(`inbox.sections.${value}`) }))}
                    value={section}
                    onChange={setSection}
                />
            </View>
            {section === "requests" ? <RequestList /> : <ConversationList key={section} filter={section} />}
        </Screen>
    );
}
