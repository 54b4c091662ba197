import { useEffect, useState, type ReactNode } from "react";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/navigation/types";
import { useSessionStore } from "@/stores/session";
import { artwork } from "@/theme/artwork";
import type { Schemas } from "@/types/api";
import { CodeStep } from "./components/CodeStep";
import { PhoneStep } from "./components/PhoneStep";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
    const { sessionService, SignInFooter } = useServices();
    const [phone, setPhone] = useState("");
    const [isCodeSent, setIsCodeSent] = useState(false);

    useEffect(() => () => useSessionStore.setState({ pendingAction: undefined }), []);

    async function finishSignIn(session: Schemas["Session"]): Promise<void> {
        const { pendingAction } = useSessionStore.getState();
        await sessionService.startSession(session);
        navigation.goBack();
        pendingAction?.();
    }

    function handleCodeSent(recipient: string): void {
        setPhone(recipient);
        setIsCodeSent(true);
    }

    return (
        <Screen background="plain" isModal>
            <ScrollContent className="px-6">
                <DecorativeImage
                    source={artwork.appIcon}
                    style={{ width: 76, height: 76, alignSelf: "center", marginBottom: 20 }}
                />
                {isCodeSent ? (
                    <CodeStep phone={phone} onChangeNumber={() => setIsCodeSent(false)} onSession={finishSignIn} />
                ) : (
                    <PhoneStep initialPhone={phone} onCodeSent={handleCodeSent} />
                )}
                {SignInFooter && !isCodeSent && <SignInFooter onSession={finishSignIn} />}
            </ScrollContent>
        </Screen>
    );
}
