import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { ListGroup } from "@/components/layout/ListGroup";
import { Sheet } from "@/components/layout/Sheet";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import type { ProviderOrder } from "@/types/providers";
import { BookingDetails } from "./BookingDetails";
import { BookingRow } from "./BookingRow";

const TIME_COLUMN_INSET = 72;

interface BookingListProps {
    query: PagedQuery<ProviderOrder>;
    listDate: string;
    empty: ReactNode;
}

/** A card of bookings. A row opens a sheet with the details and the possible answers. */
export function BookingList({ query, listDate, empty }: BookingListProps): ReactNode {
    const { t } = useTranslation("clinic");
    const [selectedId, setSelectedId] = useState<string>();
    // Read from the list, so that the sheet follows a change by the patient or another operator.
    const selectedBooking = query.data?.find(({ id }) => id === selectedId);
    const closeSheet = (): void => setSelectedId(undefined);
    // Otherwise the sheet would open again when the patient books another time.
    if (selectedId && !selectedBooking) closeSheet();

    function renderRow(booking: ProviderOrder): ReactNode {
        return (
            <BookingRow
                key={booking.id}
                booking={booking}
                listDate={listDate}
                onPress={() => setSelectedId(booking.id)}
            />
        );
    }

    return (
        <>
            <QueryBoundary query={query} skeleton={<ListRowsSkeleton leading="time" rowCount={2} />}>
                {(bookings) =>
                    bookings.length === 0 ? (
                        empty
                    ) : (
                        <ListGroup separatorInset={TIME_COLUMN_INSET}>{bookings.map(renderRow)}</ListGroup>
                    )
                }
            </QueryBoundary>
            {query.hasNextPage && (
                <Button
                    variant="plain"
                    label={t("showMore")}
                    isLoading={query.isFetchingNextPage}
                    onPress={query.fetchNextPage}
                />
            )}
            <Sheet title={t("booking.title")} isOpen={selectedBooking !== undefined} onClose={closeSheet}>
                {selectedBooking && (
                    <BookingDetails key={selectedBooking.id} booking={selectedBooking} onAnswered={closeSheet} />
                )}
            </Sheet>
        </>
    );
}
