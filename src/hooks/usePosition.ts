import { useMutation, useQuery, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { getPosition, type PositionResult } from "@/services/position";
import { computeDistanceKm, formatDistance, type Coordinates } from "@/utils/distance";
import { MINUTE_MS } from "@/utils/time";

const positionKey = ["position"] as const;

/** The phone's position if permission was already granted. It never prompts. */
export function usePosition(): Coordinates | undefined {
    const { data } = useQuery({
        queryKey: positionKey,
        queryFn: () => getPosition({ canPrompt: false }),
        staleTime: 5 * MINUTE_MS,
        networkMode: "always",
        meta: { isPersisted: false },
    });
    return data?.status === "located" ? data.position : undefined;
}

/** Asks for permission if necessary. A refusal or timeout is a result, not an error. */
export function useRequestPosition(): UseMutationResult<PositionResult, Error, void> {
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => getPosition({ canPrompt: true }),
        onSuccess: (result) => queryClient.setQueryData(positionKey, result),
    });
}

/** The formatted distance to `point`, such as "1.2 km", or undefined without a position. */
export function useDistance(point: Coordinates): string | undefined {
    const position = usePosition();
    return position && formatDistance(computeDistanceKm(position, point));
}
