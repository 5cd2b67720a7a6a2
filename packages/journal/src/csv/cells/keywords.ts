export const TOURNAMENT_PATTERN =
  /tourn|turnier|torne[oi]|\b(mtt|stt|sng)\b|sit ?(&|'?n'?|and) ?go|freeze-?out|satellite|錦標賽|锦标赛|トーナメント|토너먼트/i;
export const CASH_GAME_PATTERN = /^(live )?(cash|ring)|現金|现金|キャッシュ|リング|캐시/i;
/** Bankroll entries that trackers export among the sessions. */
export const TRANSACTION_PATTERN =
  /^(deposit|withdraw|payout|transfer|transaction|bonus|rakeback|expense|costs|adjustment|bankroll|jackpot|einzahlung|auszahlung)/i;
export const TOTALS_PATTERN =
  /^((grand |sub-?)?totals?|sum|summe|gesamt|average|avg|overall)\b|\btotals?:?$|^(合計|合计|總計|总计|합계)/i;
export const WIN_PATTERN = /^(w|win|won|up|profit|yes|y|true|贏|赢|勝ち?|승)$/i;
export const LOSS_PATTERN = /^(l|loss|lose|lost|down|no|n|false|輸|输|負け?|패)$/i;
export const FALSE_PATTERN = /^(false|falsch|faux|falso|f|no|nein|non|n|0(\.0+)?|cash.*)\.?$/i;
