import type { cities } from "../tables";

type CityEntry = [code: string, name: string, nameEn: string, lat: number, lng: number];

/** GB/T 2260 codes, with the WGS-84 coordinates of each city centre. */
const CITY_ENTRIES: CityEntry[] = [
    ["110000", "北京", "Beijing", 39.904, 116.407],
    ["120000", "天津", "Tianjin", 39.125, 117.19],
    ["130100", "石家庄", "Shijiazhuang", 38.042, 114.514],
    ["140100", "太原", "Taiyuan", 37.87, 112.549],
    ["150100", "呼和浩特", "Hohhot", 40.842, 111.749],
    ["210100", "沈阳", "Shenyang", 41.805, 123.431],
    ["210200", "大连", "Dalian", 38.914, 121.615],
    ["220100", "长春", "Changchun", 43.817, 125.324],
    ["230100", "哈尔滨", "Harbin", 45.803, 126.535],
    ["310000", "上海", "Shanghai", 31.23, 121.474],
    ["320100", "南京", "Nanjing", 32.06, 118.797],
    ["320200", "无锡", "Wuxi", 31.491, 120.312],
    ["320500", "苏州", "Suzhou", 31.299, 120.585],
    ["330100", "杭州", "Hangzhou", 30.274, 120.155],
    ["330200", "宁波", "Ningbo", 29.868, 121.544],
    ["330300", "温州", "Wenzhou", 27.994, 120.699],
    ["340100", "合肥", "Hefei", 31.821, 117.227],
    ["350100", "福州", "Fuzhou", 26.074, 119.296],
    ["350200", "厦门", "Xiamen", 24.48, 118.089],
    ["360100", "南昌", "Nanchang", 28.682, 115.858],
    ["370100", "济南", "Jinan", 36.651, 117.12],
    ["370200", "青岛", "Qingdao", 36.067, 120.383],
    ["410100", "郑州", "Zhengzhou", 34.747, 113.625],
    ["420100", "武汉", "Wuhan", 30.593, 114.305],
    ["430100", "长沙", "Changsha", 28.228, 112.939],
    ["440100", "广州", "Guangzhou", 23.129, 113.264],
    ["440300", "深圳", "Shenzhen", 22.543, 114.058],
    ["440400", "珠海", "Zhuhai", 22.271, 113.577],
    ["440600", "佛山", "Foshan", 23.022, 113.122],
    ["441900", "东莞", "Dongguan", 23.021, 113.752],
    ["450100", "南宁", "Nanning", 22.817, 108.366],
    ["460100", "海口", "Haikou", 20.044, 110.199],
    ["500000", "重庆", "Chongqing", 29.563, 106.552],
    ["510100", "成都", "Chengdu", 30.657, 104.066],
    ["520100", "贵阳", "Guiyang", 26.647, 106.63],
    ["530100", "昆明", "Kunming", 25.04, 102.712],
    ["540100", "拉萨", "Lhasa", 29.652, 91.172],
    ["610100", "西安", "Xi’an", 34.265, 108.943],
    ["620100", "兰州", "Lanzhou", 36.061, 103.834],
    ["630100", "西宁", "Xining", 36.617, 101.778],
    ["640100", "银川", "Yinchuan", 38.487, 106.231],
    ["650100", "乌鲁木齐", "Ürümqi", 43.826, 87.617],
];

/** Cities whose English name is not their pinyin. */
const PINYIN_OVERRIDES: Record<string, string> = {
    Hohhot: "huhehaote",
    Harbin: "haerbin",
    Lhasa: "lasa",
    "Xi’an": "xian",
    Ürümqi: "wulumuqi",
};

export const REFERENCE_CITIES: (typeof cities.$inferInsert)[] = CITY_ENTRIES.map(([code, name, nameEn, lat, lng]) => ({
    code,
    name,
    nameEn,
    pinyin: PINYIN_OVERRIDES[nameEn] ?? nameEn.toLowerCase(),
    lat,
    lng,
}));
