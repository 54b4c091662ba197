import { expect, it } from "vitest";
import { createUser } from "../factories/accounts";
import { createPhoto } from "../factories/photos";
import { guestClient } from "../support/api-client";

it("ignores a role in the request", async () => {
    const { client } = await createUser();

    expect((await client.patch("/me", { role: "reviewer" })).body.role).toBe("consumer");
});

it("refuses to change a confirmed birth date", async () => {
    const { client } = await createUser({ birthDate: "2012-01-01" });

    expect((await client.patch("/me", { birthDate: "1990-01-01" })).body.code).toBe("birth_date_locked");
});

it("refuses a birth date in the future", async () => {
    const { client } = await createUser({ birthDate: null });

    expect((await client.patch("/me", { birthDate: "2027-03-02" })).body.code).toBe("invalid_birth_date");
});

it("refuses an unknown city", async () => {
    const { client } = await createUser();

    expect((await client.patch("/me", { cityCode: "999999" })).body.code).toBe("unknown_city");
});

it("publishes the avatar", async () => {
    const { user, client } = await createUser();

    const response = await client.patch("/me", { avatarKey: await createPhoto(user.id) });

    expect((await guestClient.get(response.body.avatarUrl)).status).toBe(200);
});

it("deletes the previous avatar when it is replaced", async () => {
    const { user, client } = await createUser();
    const { avatarUrl } = (await client.patch("/me", { avatarKey: await createPhoto(user.id) })).body;

    await client.patch("/me", { avatarKey: await createPhoto(user.id) });

    expect((await client.get(avatarUrl)).status).toBe(404);
});

it("refuses another user's upload as the avatar", async () => {
    const { client } = await createUser();
    const avatarKey = await createPhoto((await createUser()).user.id);

    expect((await client.patch("/me", { avatarKey })).body.code).toBe("photo_unavailable");
});

it("lists a blocked user without their phone number", async () => {
    const { client } = await createUser();
    const { user: blockedUser } = await createUser({ nickname: "Momo" });

    await client.put(`/me/blocks/${blockedUser.id}`);

    expect((await client.get("/me/blocks")).body.items).toEqual([
        { id: blockedUser.id, nickname: "Momo", avatarKey: null },
    ]);
});

it("removes an unblocked user from the list", async () => {
    const { client } = await createUser();
    const { user: blockedUser } = await createUser();
    await client.put(`/me/blocks/${blockedUser.id}`);

    await client.delete(`/me/blocks/${blockedUser.id}`);

    expect((await client.get("/me/blocks")).body.items).toEqual([]);
});
