import type { progress as english } from '../en/progress'
import type { JapaneseStrings } from '../translation'

export const progress: JapaneseStrings<typeof english> = {
  title: '上達の記録',
  titleWithOffer: '上達の記録。音域が変わったかもしれません',
  emptyTitle: 'まだ記録がありません',
  emptyMessage: '歌った曲を点数と一緒に記録すると、ここで上達ぶりを確認できます。',
  totals: {
    performanceCount_other: '歌った回数',
    songCount_other: '曲数',
    signatureSongCount_other: '十八番'
  },
  chart: {
    summary:
      '{{firstLabel}}の{{first}}点から、{{lastLabel}}の{{last}}点まで。最高は{{best}}点です。',
    singleSummary: '{{firstLabel}}は{{first}}点'
  },
  monthly: {
    title: '月ごとの平均点',
    noMachine: '機種なし',
    noScores: '記録するときに採点の点数を入れると、推移を確認できます。',
    oneMonth: '2か月分の点数がたまると、グラフが表示されます。'
  },
  staleSongs: 'しばらく歌っていない十八番',
  offer: {
    widen: {
      high: '最高音が上がったようです',
      falsettoHigh: '裏声の最高音が上がったようです',
      low: 'もっと低い音まで出せるようです',
      evidence: '星4〜5を付けた{{songCount}}曲が{{note}}に届いています。',
      band: '歌えた曲'
    },
    narrow: {
      high: '最高音が少しきついかもしれません',
      falsettoHigh: '裏声の最高音が少しきついかもしれません',
      low: '最低音が少しきついかもしれません',
      evidence:
        '{{note}}まで使う{{songCount}}曲が星1〜2でした。うまく歌えた曲は、その手前に収まっています。',
      band: '苦戦した曲'
    },
    raise: '{{note}}に上げる',
    lower: '{{note}}に下げる',
    keep: '{{note}}のまま'
  },
  song: {
    bestKey: 'ベストキー：{{key}}',
    keys: 'キーごとの出来',
    times_other: '{{count}}回',
    keyResult: 'キー{{key}}：平均で星{{rating}}、{{times}}',
    scores: '点数の推移',
    scoresOnMachine: '点数の推移（{{machine}}）'
  }
}
