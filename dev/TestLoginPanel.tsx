import { useMutation, useQuery } from "@tanstack/react-query";
import axios from "axios";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { AppText } from "@/components/text/AppText";
import { useServices } from "@/hooks/useServices";
import type { SignInFooterProps } from "@/services/createServices";
import type { Schemas } from "@/types/api";

interface TestAccount {
    role: string;
    phone: string;
    nickname: string;
}

export function TestLoginPanel({ onSession }: SignInFooterProps): ReactNode {
    const { apiUrl } = useServices();
    const accounts = useQuery({
        queryKey: ["dev", "accounts"],
        queryFn: async () => (await axios.get<{ items: TestAccount[] }>(`${apiUrl}/dev/accounts`)).data.items,
    });
    const signIn = useMutation({
        mutationFn: async (phone: string) =>
            (await axios.post<Schemas["Session"]>(`${apiUrl}/dev/sessions`, { phone })).data,
        onSuccess: onSession,
    });
    if (!accounts.data?.length) return null;

    return (
        <View className="mt-8 gap-3">
            <AppText variant="footnote" color="labelSecondary" className="text-center">
                Test logins
            </AppText>
            <View className="flex-row flex-wrap justify-center gap-2.5">
                {accounts.data.map(({ role, phone, nickname }) => (
                    <Chip key={phone} label={`${nickname} · ${role}`} onPress={() => signIn.mutate(phone)} />
                ))}
            </View>
        </View>
    );
}
