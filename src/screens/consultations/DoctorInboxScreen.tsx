import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Chip } from "@/components/button/Chip";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { Screen } from "@/components/layout/Screen";
import { useDoctorInbox } from "@/hooks/useConversations";
import { useDoctorDesignRequests } from "@/hooks/useDesignRequests";
import type { DesignRequest, InboxFilter } from "@/types/consultations";
import { ConversationList } from "./components/ConversationList";
import { DesignRequestList } from "./components/DesignRequestList";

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

function ConversationSection({ filter }: { filter: InboxFilter }): ReactNode {
    return <ConversationList query={useDoctorInbox(filter)} empty={<EmptySection section={filter} />} />;
}

function RequestSection(): ReactNode {
    const { t } = useTranslation("consultations");
    const [selectedState, setSelectedState] = useState<DesignRequest["state"]>("open");
    return (
        <DesignRequestList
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
            {section === "requests" ? <RequestSection /> : <ConversationSection key={section} filter={section} />}
        </Screen>
    );
}
