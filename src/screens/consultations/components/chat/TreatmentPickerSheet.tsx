import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Chip } from "@/components/button/Chip";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { useTreatments } from "@/hooks/useTreatments";
import { CATEGORIES, type Category } from "@/types/category";

interface TreatmentPickerSheetProps {
    isOpen: boolean;
    onClose(): void;
    onPick(treatmentId: string): void;
}

function TreatmentOptions({ category, onPick }: { category: Category; onPick(treatmentId: string): void }): ReactNode {
    const { t } = useTranslation(["consultations", "common"]);
    const query = useTreatments({ category });
    if (query.data?.length === 0)
        return <EmptyState icon="book-outline" title={t("chat.noTreatmentsTitle")} text={t("chat.noTreatmentsText")} />;
    return (
        <QueryBoundary query={query} skeleton={<ListRowsSkeleton leading="thumbnail" />}>
            {(treatments) => (
                <ListGroup>
                    {treatments.map(({ id, name, photoKey }) => (
                        <ListRow
                            key={id}
                            label={name}
                            leading={
                                <RemotePhoto
                                    photoKey={photoKey}
                                    displayWidth={40}
                                    className="h-10 w-10 rounded-thumbnail"
                                />
                            }
                            hasChevron={false}
                            onPress={() => onPick(id)}
                        />
                    ))}
                    {query.hasNextPage && (
                        <Button
                            variant="plain"
                            label={t("common:actions.seeAll")}
                            isLoading={query.isFetchingNextPage}
                            onPress={query.fetchNextPage}
                        />
                    )}
                </ListGroup>
            )}
        </QueryBoundary>
    );
}

export function TreatmentPickerSheet({ isOpen, onClose, onPick }: TreatmentPickerSheetProps): ReactNode {
    const { t } = useTranslation(["consultations", "common"]);
    const [selectedCategory, setSelectedCategory] = useState<Category>("eye");

    function handlePick(treatmentId: string): void {
        onClose();
        onPick(treatmentId);
    }

    return (
        <Sheet title={t("chat.shareTreatment")} isOpen={isOpen} onClose={onClose}>
            <View className="flex-row flex-wrap gap-2">
                {CATEGORIES.map((category) => (
                    <Chip
                        key={category}
                        label={t(`common:categories.${category}`)}
                        isSelected={category === selectedCategory}
                        onPress={() => setSelectedCategory(category)}
                    />
                ))}
            </View>
            <TreatmentOptions category={selectedCategory} onPick={handlePick} />
        </Sheet>
    );
}
