import sharp from "sharp";

export interface Certificate {
    kind: "clinic" | "doctor";
    name: string;
    licenceNo: string;
}

const STYLES = {
    clinic: {
        colour: "#9A6B1F",
        title: "医疗机构执业许可证",
        titleEn: "MEDICAL INSTITUTION PRACTICE LICENCE",
        scope: "医疗美容科",
    },
    doctor: {
        colour: "#1F6B4F",
        title: "医师执业证书",
        titleEn: "PHYSICIAN PRACTICE CERTIFICATE",
        scope: "外科专业（美容外科）",
    },
};

function drawField(label: string, value: string, y: number): string {
    return `
        <text x="110" y="${y}" font-size="24" fill="#6B6558">${label}</text>
        <text x="360" y="${y}" font-size="30" fill="#1E1C18">${value}</text>
        <line x1="350" x2="850" y1="${y + 14}" y2="${y + 14}" stroke="#CFC8B6" />`;
}

/** Draws a plain certificate marked as a specimen. It has no emblem, seal or issuer, so it passes for no real one. */
export function drawCertificate({ kind, name, licenceNo }: Certificate): Promise<Buffer> {
    const { colour, title, titleEn, scope } = STYLES[kind];
    const svg = `
        <svg xmlns="http://www.w3.org/2000/svg" width="960" height="680" font-family="serif">
            <rect width="960" height="680" fill="#FBF8EF" />
            <rect x="28" y="28" width="904" height="624" fill="none" stroke="${colour}" stroke-width="6" />
            <rect x="42" y="42" width="876" height="596" fill="none" stroke="${colour}" />
            <text x="480" y="160" text-anchor="middle" font-size="54" fill="${colour}">${title}</text>
            <text x="480" y="206" text-anchor="middle" font-size="20" fill="${colour}">${titleEn}</text>
            ${drawField("名称 Name", name, 320)}
            ${drawField("证号 Number", licenceNo, 400)}
            ${drawField("范围 Scope", scope, 480)}
            <text x="480" y="590" text-anchor="middle" font-size="44" fill="#C0262F" opacity="0.6">样本 SPECIMEN</text>
        </svg>`;
    return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
