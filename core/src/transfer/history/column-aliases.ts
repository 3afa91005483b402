import type { ColumnAliases } from '../table/header'
import type { ImportField } from './imported-row'

/** Header matching ignores case and spacing, so `songTitle` also stands for "Song title". */
export const HISTORY_COLUMN_ALIASES: ColumnAliases<ImportField> = {
  title: splitNames(`
    songTitle songName title song trackName trackTitle contentsName musicName musicTitle
    曲名 楽曲名 曲タイトル タイトル 曲目 楽曲 歌った曲 曲 題名 持ち歌 songs track name`),
  artist: splitNames(`
    artist artistName artists originalArtist singer singerName performer band
    歌手名 歌手 アーティスト名 アーティスト アーチスト 歌い手`),
  key: splitNames(`
    keyShift myKey keyChange keyAdjustment transpose key lastPerformKey performKey semitones
    マイキー 自分のキー 歌唱キー キー設定 設定キー キー変更 キー調整 キー`),
  octave: splitNames('octaveShift octave オクターブ'),
  score: splitNames(`
    score totalPoint totalPoints totalScore machineScore points point
    点数 得点 総合点 総合得点 採点 採点結果 スコア bestScore highScore 最高点 最高得点 自己ベスト`),
  rating: splitNames('rating selfRating myRating stars star 自己評価 評価 満足度 出来 星 ★ ☆'),
  date: splitNames(`
    sungAt dateSung sungOn scoringDateTime playedAt performedAt dateTime date playDate scoringDate
    演奏日付 演奏日時 演奏日 歌唱日時 歌唱日 採点日時 採点日 歌った日 日時 日付 年月日 日にち
    lastSung 最終歌唱日 timestamp タイムスタンプ`),
  time: splitNames('time timeSung 時刻 演奏時刻 歌唱時刻 採点時刻 時間'),
  machine: splitNames('machine karaokeMachine machineName machineType 機種 機種名 カラオケ機種'),
  tags: splitNames('tags tag moodTags moods mood labels タグ 気分 ムード'),
  memo: splitNames(
    'memo notes note comments comment remarks メモ 備考 コメント 感想 ひとこと ノート'
  )
}

function splitNames(list: string): string[] {
  return list.trim().split(/\s+/)
}
