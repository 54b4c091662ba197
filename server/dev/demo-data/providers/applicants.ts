import type { ClinicApplication, DoctorApplication } from "@/modules/catalog/management/provider-schemas";

interface Applicant<Application> {
    phone: string;
    artworkName: string;
    application: Omit<Application, "licencePhotoKeys" | "photoKeys" | "photoKey">;
}

const OPENING_HOURS = [1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opensAt: "09:30", closesAt: "18:30" }));

export const CLINIC_APPLICANTS: Applicant<ClinicApplication>[] = [
    {
        phone: "+8613700009001",
        artworkName: "clinic-facade",
        application: {
            name: "云杉医疗美容门诊部",
            nameEn: "Spruce Aesthetic Clinic",
            licenceNo: "PDY90017X31010417D1542",
            description: "以眼部整形与术后修复为主，设两间层流手术室。",
            descriptionEn: "Eyelid surgery and revision work, with two laminar-flow theatres.",
            cityCode: "310000",
            district: "徐汇区",
            districtEn: "Xuhui",
            address: "云杉路 86 号 3 层",
            addressEn: "3F, 86 Yunshan Road",
            lat: 31.1982,
            lng: 121.4391,
            openingHours: OPENING_HOURS,
        },
    },
    {
        phone: "+8613700009002",
        artworkName: "clinic-consultation-room",
        application: {
            name: "溪岚医疗美容诊所",
            nameEn: "Xilan Skin Clinic",
            licenceNo: "PDY90024X11010517D2162",
            description: "专注激光与皮肤管理，不开展全麻手术。",
            descriptionEn: "Laser and skin treatment only. No surgery under general anaesthetic.",
            cityCode: "110000",
            district: "朝阳区",
            districtEn: "Chaoyang",
            address: "溪岚街 21 号",
            addressEn: "21 Xilan Street",
            lat: 39.9289,
            lng: 116.4563,
            openingHours: OPENING_HOURS,
        },
    },
];

export const DOCTOR_APPLICANTS: Applicant<DoctorApplication>[] = [
    {
        phone: "+8613700009003",
        artworkName: "doctor-woman-long",
        application: {
            name: "林知夏",
            nameEn: "Lin Zhixia",
            licenceNo: "110310104900311",
            title: "主治医师",
            titleEn: "Attending physician",
            biography: "整形外科专业，主要开展重睑与眼袋手术。",
            biographyEn: "Plastic surgeon working mainly on upper and lower eyelids.",
            practiceStartYear: 2016,
            specialties: ["eye"],
        },
    },
    {
        phone: "+8613700009004",
        artworkName: "doctor-man-short",
        application: {
            name: "韩景行",
            nameEn: "Han Jingxing",
            licenceNo: "110110105900428",
            title: "副主任医师",
            titleEn: "Associate chief physician",
            biography: "从事鼻整形与鼻修复十四年。",
            biographyEn: "Fourteen years of primary and revision rhinoplasty.",
            practiceStartYear: 2012,
            specialties: ["nose", "injectable"],
        },
    },
    {
        phone: "+8613700009005",
        artworkName: "doctor-woman-bob",
        application: {
            name: "乔若溪",
            nameEn: "Qiao Ruoxi",
            licenceNo: "110310106900535",
            title: "主治医师",
            titleEn: "Attending physician",
            biography: "皮肤科专业，擅长色斑与痘印的激光治疗。",
            biographyEn: "Dermatologist treating pigmentation and acne scars with lasers.",
            practiceStartYear: 2018,
            specialties: ["skin"],
        },
    },
];
