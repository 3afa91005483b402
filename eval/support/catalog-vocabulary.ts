// Common words from which the synthetic catalogue draws its names, the most frequent first.

export interface Word {
  text: string
  reading: string
}

const splitWords = (list: string): string[] => list.trim().split(/\s+/)

function parseWords(list: string): Word[] {
  return splitWords(list).map((entry) => {
    const [text = '', reading = text] = entry.split(':')
    return { text, reading }
  })
}

export const ENGLISH_WORDS = splitWords(`
  The You Love I Me My Of In To A It On Your Don't Be All Night Heart Time Girl Baby One Like Go For
  Is We Down Up No Life Day Good World Way Dream Can't Back Man Home Blue Dance Fire Light Rain Star
  Summer Never Song Little Sweet Again Away Tonight Forever Beautiful Crazy Eyes Kiss Moon Sky Sun
  River Road Wild Young Golden Broken Lonely Midnight Morning Yesterday Tomorrow Together Angel
  Heaven Shadow Silver Thunder Winter Flower Ocean Paradise Highway Diamond Electric Secret Story
  Running Falling Waiting Burning Shining Believe Remember Goodbye Hello Stranger Window Garden
  Mirror Promise Freedom Journey Whisper Velvet Echo Horizon Gravity Neon Café Señorita Rhythm Jazz
`)

export const KANJI_WORDS = parseWords(`
  愛:あい 君:きみ 恋:こい 花:はな 夢:ゆめ 空:そら 夜:よる 僕:ぼく 風:かぜ 星:ほし 夏:なつ 雨:あめ
  涙:なみだ 歌:うた 光:ひかり 心:こころ 月:つき 海:うみ 桜:さくら 雪:ゆき 春:はる 冬:ふゆ 声:こえ
  道:みち 街:まち 虹:にじ 青:あお 赤:あか 白:しろ 旅:たび 猫:ねこ 瞳:ひとみ 翼:つばさ 炎:ほのお
  世界:せかい 未来:みらい 明日:あした 東京:とうきょう 青春:せいしゅん 少女:しょうじょ 少年:しょうねん
  約束:やくそく 永遠:えいえん 太陽:たいよう 奇跡:きせき 季節:きせつ 物語:ものがたり 言葉:ことば
  記憶:きおく 運命:うんめい 天使:てんし 宇宙:うちゅう 列車:れっしゃ 手紙:てがみ 笑顔:えがお
  花火:はなび 流星:りゅうせい 透明:とうめい 革命:かくめい 秘密:ひみつ 勇気:ゆうき 卒業:そつぎょう
  恋愛:れんあい 散歩:さんぽ 三日月:みかづき 黄昏:たそがれ 楽園:らくえん 迷子:まいご 最後:さいご
  走る:はしる 踊る:おどる 眠る:ねむる 消えた:きえた 優しい:やさしい 小さな:ちいさな 遠い:とおい
  会いたい:あいたい 抱きしめて:だきしめて ありがとう さよなら ひとり ずっと もう一度:もういちど
`)

export const PARTICLES = parseWords('の の と に は を へ が')

export const NAME_PARTS = parseWords(`
  田:た 山:やま 川:かわ 中:なか 村:むら 井:い 本:もと 野:の 木:き 藤:ふじ 松:まつ 島:しま 原:はら
  森:もり 高:たか 小:こ 大:おお 宮:みや 崎:さき 石:いし 美:み 香:か 奈:な 真:ま 優:ゆう 健:けん
  翔:しょう 也:や 里:り 和:かず 純:じゅん 平:へい
`)

export const SYLLABLES = splitWords(`
  ra ri ru re ro ka ki ku ke ko sa shi su se so ta chi tsu te to ma mi mu me mo na ni ne no a i e o
  ba bi bu be bo pa pi pu pe po da de do ga gi gu go za ji zu ha hi fu ho ya yu yo wa sha shu ja fa
  ran rin ron kan sen tan man min ban pon den
`)
