import type { Random } from './random.ts';

export type Name = readonly [ja: string, kana: string, en: string];

// prettier-ignore
const WORDS: Name[] = [
  ['ひなた', 'ひなた', 'Hinata'], ['なぎさ', 'なぎさ', 'Nagisa'], ['こはる', 'こはる', 'Koharu'],
  ['つむぎ', 'つむぎ', 'Tsumugi'], ['しずく', 'しずく', 'Shizuku'], ['ひだまり', 'ひだまり', 'Hidamari'],
  ['おかわり', 'おかわり', 'Okawari'], ['よりみち', 'よりみち', 'Yorimichi'], ['道草', 'みちくさ', 'Michikusa'],
  ['木陰', 'こかげ', 'Kokage'], ['縁側', 'えんがわ', 'Engawa'], ['夕凪', 'ゆうなぎ', 'Yunagi'],
  ['朝霧', 'あさぎり', 'Asagiri'], ['若草', 'わかくさ', 'Wakakusa'], ['山吹', 'やまぶき', 'Yamabuki'],
  ['小町', 'こまち', 'Komachi'], ['千鳥', 'ちどり', 'Chidori'], ['風車', 'かざぐるま', 'Kazaguruma'],
  ['源八', 'げんぱち', 'Genpachi'], ['寅吉', 'とらきち', 'Torakichi'], ['鶴松', 'つるまつ', 'Tsurumatsu'],
  ['茂助丸', 'もすけまる', 'Mosukemaru'], ['弥七', 'やしち', 'Yashichi'], ['半蔵', 'はんぞう', 'Hanzo'],
  ['佐平', 'さへい', 'Sahei'], ['辰五郎', 'たつごろう', 'Tatsugoro'], ['梅吉', 'うめきち', 'Umekichi'],
  ['丸福丸', 'まるふくまる', 'Marufukumaru'], ['三日月', 'みかづき', 'Mikazuki'], ['十六夜', 'いざよい', 'Izayoi'],
  ['たなか', 'たなか', 'Tanaka'], ['もりした', 'もりした', 'Morishita'], ['おおにし', 'おおにし', 'Onishi'],
  ['野々村', 'ののむら', 'Nonomura'], ['早川', 'はやかわ', 'Hayakawa'], ['宮下', 'みやした', 'Miyashita'],
];

// prettier-ignore
const SETTINGS: Name[] = [
  ['朝*', 'あさ*', 'Asa *'], ['月*', 'つき*', 'Tsuki *'], ['雪*', 'ゆき*', 'Yuki *'],
  ['花*', 'はな*', 'Hana *'], ['風*', 'かぜ*', 'Kaze *'], ['空*', 'そら*', 'Sora *'],
  ['春*', 'はる*', 'Haru *'], ['秋*', 'あき*', 'Aki *'], ['森*', 'もり*', 'Mori *'],
  ['里*', 'さと*', 'Sato *'], ['波*', 'なみ*', 'Nami *'], ['虹*', 'にじ*', 'Niji *'],
  ['赤*', 'あか*', 'Aka *'], ['白*', 'しろ*', 'Shiro *'], ['福*', 'ふく*', 'Fuku *'],
];

// prettier-ignore
const MASCOTS: Name[] = [
  ['うさぎ', 'うさぎ', 'Usagi'], ['つばめ', 'つばめ', 'Tsubame'], ['きつね', 'きつね', 'Kitsune'],
  ['たぬき', 'たぬき', 'Tanuki'], ['すずめ', 'すずめ', 'Suzume'], ['ほたる', 'ほたる', 'Hotaru'],
  ['かもめ', 'かもめ', 'Kamome'], ['ひばり', 'ひばり', 'Hibari'], ['こぐま', 'こぐま', 'Koguma'],
  ['だるま', 'だるま', 'Daruma'], ['めだか', 'めだか', 'Medaka'], ['とんぼ', 'とんぼ', 'Tonbo'],
];

/** Puts a name where the pattern has its `*`. */
export const fillName = (pattern: Name, name: Name): Name => [
  pattern[0].replace('*', name[0]),
  pattern[1].replace('*', name[1]),
  pattern[2].replace('*', name[2]),
];

/** The part of an independent shop's name that is its own. */
export const houseName = (random: Random): Name =>
  random.chance(0.4)
    ? random.pick(WORDS)
    : fillName(random.pick(SETTINGS), random.pick(MASCOTS));

export const branchName = ([ja, kana, en]: Name, district: Name) =>
  fillName([`${ja} *店`, `${kana} *てん`, `${en} *`], district);
