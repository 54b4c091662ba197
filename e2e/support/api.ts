import { randomInt } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

/** Phone numbers of the demo data's test logins. */
const TEST_PHONES = {
    consumer: "13800000001",
    secondConsumer: "13800000002",
    doctor: "13800000003",
    clinic: "13800000004",
    secondClinic: "13800000005",
    reviewer: "13800000006",
};

export type TestLogin = keyof typeof TEST_PHONES;

export function createPhoneNumber() {
    return `159${randomInt(10_000_000, 100_000_000)}`;
}

export function getArtworkPath(fileName: string) {
    return path.resolve("server/dev/demo-data/artwork", fileName);
}

/** A client for arranging data. Each call resolves to the response body and rejects on an error status. */
function createClient(apiUrl: string, token?: string) {
    async function sendRequest(method: string, requestPath: string, body?: unknown) {
        const isFormData = body instanceof FormData;
        const response = await fetch(apiUrl + requestPath, {
            method,
            body: isFormData ? body : JSON.stringify(body),
            headers: {
                "idempotency-key": crypto.randomUUID(),
                ...(!isFormData && { "content-type": "application/json" }),
                ...(token && { authorization: `Bearer ${token}` }),
            },
        });
        if (!response.ok)
            throw new Error(`${method} ${requestPath} answered ${response.status}: ${await response.text()}`);
        return response.status === 204 ? undefined : response.json();
    }

    return {
        get: (requestPath: string) => sendRequest("GET", requestPath),
        post: (requestPath: string, body: unknown = {}) => sendRequest("POST", requestPath, body),
        put: (requestPath: string, body: unknown = {}) => sendRequest("PUT", requestPath, body),
        patch: (requestPath: string, body: unknown = {}) => sendRequest("PATCH", requestPath, body),
        delete: (requestPath: string) => sendRequest("DELETE", requestPath),
        async uploadArtwork(fileName: string): Promise<string> {
            const formData = new FormData();
            formData.append("file", new Blob([await readFile(getArtworkPath(fileName))]), fileName);
            return (await sendRequest("POST", "/media", formData)).photoKey;
        },
    };
}

export function createApi(apiUrl: string) {
    const guest = createClient(apiUrl);

    async function signInByPhone(phone: string) {
        const session = await guest.post("/dev/sessions", { phone });
        return { ...createClient(apiUrl, session.token), session };
    }

    return {
        ...guest,
        url: apiUrl,
        signInByPhone,
        signIn: (login: TestLogin) => signInByPhone(TEST_PHONES[login]),
        /** Creates an adult consumer that no other test uses. */
        async createConsumer(nickname = "Wenwen") {
            const account = await signInByPhone(createPhoneNumber());
            account.session.user = await account.patch("/me", { nickname, birthDate: "1995-06-15" });
            return account;
        },
    };
}

export type Api = ReturnType<typeof createApi>;

export type Account = Awaited<ReturnType<Api["signIn"]>>;
