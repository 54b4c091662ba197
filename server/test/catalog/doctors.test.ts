import { expect, it } from "vitest";
import { clinicDoctors } from "@/modules/catalog/tables";
import { createClinic, createDoctor, createListing } from "../factories/catalog";
import { createVerifiedDiary } from "../factories/diaries";
import { guestClient } from "../support/api-client";
import { listAllIds } from "../support/list-ids";
import { BEIJING, database, SHANGHAI } from "../support/test-server";

it("lists the eye specialists of a city", async () => {
    const clinicId = (await createClinic()).clinic.id;
    const { doctor } = await createDoctor({ clinicId, specialties: ["nose", "eye"] });
    await createDoctor({ clinicId, specialties: ["skin"] });
    await createDoctor({ clinicId: (await createClinic({ cityCode: BEIJING })).clinic.id, specialties: ["eye"] });

    expect(await listAllIds(`/doctors?specialty=eye&cityCode=${SHANGHAI}`)).toEqual([doctor.id]);
});

it("lists the doctors whom a treatment's listings name", async () => {
    const { clinic, doctor, treatment } = await createListing();
    await createDoctor({ clinicId: clinic.id });

    expect(await listAllIds(`/doctors?treatmentId=${treatment.id}`)).toEqual([doctor.id]);
});

it("pages through doctors in the order in which they joined", async () => {
    const [first, second] = [await createDoctor(), await createDoctor()];

    expect(await listAllIds("/doctors?limit=1")).toEqual([first.doctor.id, second.doctor.id]);
});

it("lists a doctor of two clinics in a city once across pages", async () => {
    const first = await createListing();
    const second = await createListing();
    await database.insert(clinicDoctors).values({ clinicId: second.clinic.id, doctorId: first.doctor.id });

    expect(await listAllIds(`/doctors?cityCode=${SHANGHAI}&limit=1`)).toEqual([first.doctor.id, second.doctor.id]);
});

it("gives a doctor's licence and clinics", async () => {
    await createListing();
    const { clinic, doctor } = await createListing();

    const response = await guestClient.get(`/doctors/${doctor.id}`);

    expect(response.body).toMatchObject({
        licenceNo: doctor.licenceNo,
        verification: "verified",
        clinicIds: [clinic.id],
        clinics: [{ id: clinic.id, name: "Lanting Aesthetic Clinic", rating: null }],
    });
});

it("counts only the doctor's own verified diaries", async () => {
    await createVerifiedDiary();
    const { diary } = await createVerifiedDiary();

    expect((await guestClient.get(`/doctors/${diary.doctorId}`)).body.diaryCount).toBe(1);
});
