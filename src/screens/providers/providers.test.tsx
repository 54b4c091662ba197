import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import type { OwnClinic, OwnDoctor } from "@/types/providers";
import { buildUser } from "../../../test/fixtures/accounts";
import { buildOwnClinic, buildOwnDoctor } from "../../../test/fixtures/providers";
import { pressButton } from "../../../test/support/controls";
import { mockApi, renderApp } from "../../../test/support/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const doctorUser = buildUser({ role: "doctor" });
const REJECTION = { verification: "rejected", verifiedAt: null, rejectionReason: "The photo is blurred." } as const;

function renderApplication(path: string, applications: { clinic?: OwnClinic; doctor?: OwnDoctor } = {}) {
    mockApi.onGet("/applications").reply(200, { clinic: null, doctor: null, ...applications });
    return renderApp({ path, user: buildUser() });
}

describe("application status", () => {
    it("offers both kinds to an account without an application", async () => {
        await renderApplication("apply");

        expect(await screen.findAllByRole("button", { name: /^Apply / })).toHaveLength(2);
    });

    it("offers no other application while one is in review", async () => {
        await renderApplication("apply", { doctor: buildOwnDoctor({ verification: "pending", verifiedAt: null }) });

        expect(await screen.findByText("In review")).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: /^Apply / })).toBeNull();
    });

    it("shows the reviewer's reason for a rejection", async () => {
        await renderApplication("apply", { clinic: buildOwnClinic(REJECTION) });

        expect(await screen.findByText(/The photo is blurred\./)).toBeOnTheScreen();
    });
});

describe("application forms", () => {
    it("resubmits a rejected clinic with its earlier values", async () => {
        const clinic = buildOwnClinic(REJECTION);
        mockApi.onPut("/applications/clinic").reply(200, clinic);
        await renderApplication("apply/clinic", { clinic });

        await pressButton("Submit for review");

        await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
        expect(JSON.parse(mockApi.history.put[0].data)).toMatchObject({
            name: clinic.name,
            licencePhotoKeys: clinic.licencePhotoKeys,
            lat: expect.closeTo(clinic.lat, 5),
        });
    });

    it("requires a licence photo from a doctor", async () => {
        await renderApplication("apply/doctor");

        await pressButton("Submit for review");

        expect(await screen.findByText("Please add a photo of the licence.")).toBeOnTheScreen();
    });

    it("locks the name of a revoked doctor", async () => {
        await renderApplication("apply/doctor", { doctor: buildOwnDoctor({ verification: "rejected" }) });

        expect(await screen.findByLabelText("Name on the certificate")).toBeDisabled();
    });
});

describe("doctor profile", () => {
    it("saves an added specialty", async () => {
        mockApi.onGet("/doctor/profile").reply(200, buildOwnDoctor());
        mockApi.onPatch("/doctor/profile").reply(200, buildOwnDoctor());
        await renderApp({ path: "doctor/profile", user: doctorUser });

        await userEvent.press(await screen.findByRole("checkbox", { name: "Nose" }));
        await pressButton("Save");

        await waitFor(() => expect(mockApi.history.patch).toHaveLength(1));
        expect(JSON.parse(mockApi.history.patch[0].data).specialties).toEqual(["eye", "nose"]);
    });

    it("shows the approved name beside a pending change", async () => {
        const identityChange = { ...buildOwnDoctor({ nameEn: "Shen Yueran" }), state: "pending" as const };
        mockApi.onGet("/doctor/profile").reply(200, buildOwnDoctor({ identityChange }));

        await renderApp({ path: "doctor/profile", user: doctorUser });

        expect(await screen.findByText(/You asked for Shen Yueran/)).toBeOnTheScreen();
        expect(screen.getByText("Shen Yiran")).toBeOnTheScreen();
    });

    it("requires new documents for a change of name", async () => {
        mockApi.onGet("/doctor/profile").reply(200, buildOwnDoctor());
        await renderApp({ path: "doctor/identity", user: doctorUser });

        await pressButton("Submit for review");

        expect(await screen.findByText("Please add a photo of the licence.")).toBeOnTheScreen();
    });
});

describe("My clinics", () => {
    it("copies the doctor's licence number", async () => {
        mockApi.onGet("/doctor/profile").reply(200, buildOwnDoctor({ licenceNo: "110310104009876" }));
        mockApi.onGet("/doctor/clinics").reply(200, { members: [], invitations: [] });
        await renderApp({ path: "doctor/clinics", user: doctorUser });

        await pressButton("Copy licence number");

        expect(setStringAsync).toHaveBeenCalledWith("110310104009876");
    });

    it("lists the clinic as a member after its invitation is accepted", async () => {
        const party = { id: "clinic-1", name: "Wutong Medical", detail: "216 Qixia Lane", photoKey: null };
        const invitation = { id: "invitation-1", createdAt: "2027-01-09T02:00:00.000Z", party };
        mockApi.onPost("/doctor/invitations/invitation-1/answer", { answer: "accept" }).reply(204);
        mockApi.onGet("/doctor/clinics").replyOnce(200, { members: [], invitations: [invitation] });
        mockApi.onGet("/doctor/clinics").reply(200, { members: [party], invitations: [] });
        await renderApp({ path: "doctor/clinics", user: doctorUser });

        await pressButton("Accept: Wutong Medical");

        expect(await screen.findByRole("button", { name: "Leave: Wutong Medical" })).toBeOnTheScreen();
    });
});
