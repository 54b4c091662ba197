import type { Dependencies } from "@/dependencies";
import { users } from "@/modules/accounts/tables";
import { addMilliseconds, DAY_MS } from "@/utils/time";
import { TEST_ACCOUNTS } from "../../test-accounts";

const NICKNAMES_BY_CITY: Record<string, string[]> = {
    "310000": [
        "小鹿乱撞",
        "Momo",
        "半糖去冰",
        "Yuki_Lin",
        "一颗橙子",
        "Cici",
        "晚风与海",
        "Xiaoyu",
        "桃桃乌龙",
        "Vivian Z",
        "阿梨",
        "Luna",
        "芝士年糕",
        "Wenwen",
        "南瓜不瓜",
        "Joyce",
        "想去看海",
        "Kiki",
        "栗子同学",
        "Shanshan",
        "慢慢来",
        "Iris Wu",
        "不熬夜的猫",
        "Leo",
        "七月的雨",
        "Tangtang",
        "木子李",
        "Zoe",
        "海盐汽水",
        "Jiajia",
        "糯米团子",
        "Elaine",
        "早睡冠军",
        "Nana",
        "白桃苏打",
        "Ruoxi",
    ],
    "110000": [
        "胡同里的风",
        "Mia",
        "糖葫芦",
        "Dandan",
        "北方有佳人",
        "Chloe H",
        "银杏叶",
        "Yaoyao",
        "大橘为重",
        "Kevin",
        "秋天第一杯",
        "Lulu",
    ],
    "510100": [
        "熊猫不吃辣",
        "Coco",
        "冰粉加糍粑",
        "Yingying",
        "锦江夜跑",
        "Fiona",
        "盖碗茶",
        "Tiantian",
        "小满",
        "Ivy",
        "今天也巴适",
        "Qiqi",
    ],
};

/** Creates the consumer and reviewer test logins, and the consumers who author the demo orders and diaries. */
export async function seedConsumers({ database, clock }: Dependencies): Promise<void> {
    const createdAt = addMilliseconds(clock.now(), -400 * DAY_MS);
    const otherConsumers = Object.entries(NICKNAMES_BY_CITY)
        .flatMap(([cityCode, nicknames]) => nicknames.map((nickname) => ({ cityCode, nickname })))
        .map((consumer, index) => ({
            ...consumer,
            phone: `+8613810${String(index + 1).padStart(6, "0")}`,
            birthDate: `${1982 + (index % 20)}-0${1 + (index % 9)}-${10 + (index % 18)}`,
            createdAt,
        }));

    await database
        .insert(users)
        .values([
            { ...TEST_ACCOUNTS.consumer, nickname: "Anqi", birthDate: "1996-04-18", createdAt },
            { ...TEST_ACCOUNTS.secondConsumer, nickname: "Meilin", birthDate: "1992-11-02", createdAt },
            { ...TEST_ACCOUNTS.reviewer, nickname: "Zhou Ning", createdAt },
            ...otherConsumers,
        ]);
}
