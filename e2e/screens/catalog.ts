import type { Api } from "../support/api";
import { EMPTY_PAGE, replaceResponses } from "../support/responses";
import type { ScreenCase } from "../support/screens";

/** Returns the id of the Shanghai record in `resource` whose English name or title starts with `name`. */
async function findRecordId(api: Api, resource: string, name: string): Promise<string> {
    const { items } = await api.get(`/${resource}?cityCode=310000&limit=100`);
    return items.find((item: { name?: string; title?: string }) => (item.name ?? item.title)?.startsWith(name)).id;
}

function createPathResolver(resource: string, name: string): ScreenCase["path"] {
    return async ({ api }) => `/${resource}/${await findRecordId(api, resource, name)}`;
}

const IN_CITY_WITHOUT_CLINICS: Partial<ScreenCase> = {
    skipsStates: true,
    getStoredItems: async () => ({
        city: { state: { city: { code: "540100", nameZh: "拉萨", nameEn: "Lhasa" } }, version: 0 },
    }),
};

const getTreatmentPath = createPathResolver("treatments", "Double eyelid");
const getClinicPath = createPathResolver("clinics", "Lanting");
const getOfferListPath: ScreenCase["path"] = async ({ api }) =>
    `/listings?treatmentId=${await findRecordId(api, "treatments", "Double eyelid")}`;

export const catalogScreens: ScreenCase[] = [
    { name: "home", isMain: true, path: "/home" },
    { name: "home-empty-city", path: "/home", ...IN_CITY_WITHOUT_CLINICS },
    { name: "treatment-list", path: "/treatments" },
    { name: "treatment-list-empty", path: "/treatments", prepare: replaceResponses({ "/treatments": EMPTY_PAGE }) },
    { name: "treatment-detail", isMain: true, path: getTreatmentPath },
    {
        name: "treatment-detail-offers",
        path: getTreatmentPath,
        async prepare(page, text) {
            await page.getByRole("button", { name: text("Compare", "对比"), exact: true }).click();
            await page
                .getByRole("radio")
                .nth(2)
                .evaluate((option) => option.scrollIntoView({ block: "center" }));
        },
    },
    { name: "treatment-not-found", skipsStates: true, path: `/treatments/${crypto.randomUUID()}` },
    { name: "treatment-detail-empty-city", path: getTreatmentPath, ...IN_CITY_WITHOUT_CLINICS },
    { name: "offer-list", path: getOfferListPath },
    { name: "offer-list-empty-city", path: getOfferListPath, ...IN_CITY_WITHOUT_CLINICS },
    {
        name: "offer-list-clinic",
        skipsStates: true,
        path: async ({ api }) => `/listings?clinicId=${await findRecordId(api, "clinics", "Lanting")}`,
    },
    {
        name: "listing-detail",
        async path({ api }) {
            const clinicId = await findRecordId(api, "clinics", "Lanting");
            const { items } = await api.get(`/listings?clinicId=${clinicId}&category=eye`);
            return `/listings/${items.find(({ title }: { title: string }) => title.includes("incisional")).id}`;
        },
    },
    { name: "clinic-list", path: "/clinics" },
    { name: "clinic-list-empty-city", path: "/clinics", ...IN_CITY_WITHOUT_CLINICS },
    { name: "clinic-detail", isMain: true, path: getClinicPath },
    { name: "clinic-detail-low-match-rates", skipsStates: true, path: createPathResolver("clinics", "Xinglan") },
    {
        name: "clinic-detail-consult",
        path: getClinicPath,
        prepare: (page, text) => page.getByRole("button", { name: text("Consult", "咨询"), exact: true }).click(),
    },
    {
        name: "clinic-detail-scrolled",
        path: getClinicPath,
        prepare: (page, text) => page.getByText(text("Opening hours", "营业时间")).scrollIntoViewIfNeeded(),
    },
    { name: "doctor-detail", isMain: true, path: createPathResolver("doctors", "Shen") },
    { name: "eye-specialists", path: "/eye-specialists" },
    { name: "eye-specialists-empty-city", path: "/eye-specialists", ...IN_CITY_WITHOUT_CLINICS },
];
