import type { range as english } from '../en/range'
import type { JapaneseStrings } from '../translation'

export const range: JapaneseStrings<typeof english> = {
  onboarding: {
    headline: 'どの曲も、\n自分のキーで。',
    introduction:
      '音域を一度登録するだけ。曲ごとにぴったりのキーを計算し、うまく歌えたキーを覚えておきます。',
    skip: 'スキップ',
    haveAccount: 'ログイン'
  },
  setup: { title: '音域を設定', quick: 'かんたん設定', record: '歌って測定', manual: '手動で入力' },
  yourRange: 'あなたの音域',
  saved: '音域を保存しました',
  saveRange: '音域を保存',
  lowestNote: '最低音',
  highestNote: '地声の最高音',
  problem: {
    reversed: '最低音は、最高音より5半音以上低くしてください。',
    tooNarrow: '最低音と最高音は5半音以上離してください。',
    falsettoNotHigher: '裏声の最高音は、地声の最高音より高くしてください。'
  },
  manual: {
    title: '音域を入力',
    instruction: '地声で無理なく出せる、いちばん低い音と高い音を選んでください。',
    falsetto: '裏声の最高音（任意）'
  },
  quick: {
    instruction: '原曲キーで歌える曲を選びましょう。',
    search_other: '{{count}}曲から検索',
    soFar: 'ここまでの音域',
    done: '完了 · {{ticked}}曲選択中',
    tooFew: '{{minimum}}曲以上選んでください。',
    noResultsHint:
      'かんたん設定では、音域が確かな曲だけを使います。好きな歌手名で探してみてください。',
    offlineTitle: 'かんたん設定には楽曲データが必要です',
    basedOn: '選んだ{{ticked}}曲から計算しました。マイページでいつでも変更できます。',
    lowOutliers: '最低音がほかの曲より極端に低いため除外：{{titles}}',
    highOutliers: '最高音がほかの曲より極端に高いため除外：{{titles}}',
    goBack: '曲選びに戻る'
  }
}
