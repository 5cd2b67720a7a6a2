import type { ImportField } from './importFields.ts';

/**
 * The header names of each field, as normalizeHeader returns them, best first. A name under several
 * fields, such as "in" or "rebuys", is resolved from the column's values by VALUE_CHECKS.
 */
export const HEADER_SYNONYMS: Record<ImportField, string> = {
  date: `date startdate dateplayed playedon playedat playdate gamedate datestarted datestart
    begindate datetime dateandtime day when timestamp datum startdatum fecha data datededebut jour
    dia tarikh petsa 日期 日付 日時 날짜 일자`,
  start: `starttime start startedat started startat startdatetime starttimestamp timestarted
    timestart begin begintime timein clockin checkin satdown arrived from in time beginn startzeit
    von uhrzeit debut heurededebut inicio horainicio horadeinicio inizio 開始時間 开始时间
    開始時刻 開始 开始 시작시간 시작 時間 时间 시간`,
  endDate: 'enddate dateended dateend finishdate enddatum datedefin 結束日期 结束日期 終了日',
  end: `endtime end endedat ended endat enddatetime endtimestamp timeended timeend finishtime
    finishedat finished finish stoptime stop timeout clockout checkout left until to out ende
    endzeit bis fin heuredefin horafin horadefin fim fine 結束時間 结束时间 終了時間 終了時刻 結束
    结束 終了 종료시간 종료`,
  utcOffset: 'utcoffset timezone',
  duration: `playingminutes minutesplayed playedminutes playinghours hoursplayed hrsplayed
    playedhours timeplayed playtime playingtime netduration duration length totalhours
    totalminutes totaltime tabletime timeattable timespent elapsed elapsedtime hours hrs hour hr h
    minutes mins min seconds counthours played time dauer spielzeit spieldauer stunden std minuten
    duree heures duracion duracao horas tiempo durata ore duur uren 時長 时长 時數 时数 小時 小时
    プレイ時間 플레이시간 時間 时间 시간`,
  extraMinutes: 'minutes mins min minuten',
  breaks: `breakminutes breaktime breakduration breaklength break breaks totalbreak pause pauses
    pausetime pauseduration paused pausen pausa 休息 休憩 휴식`,
  venue: `venue location venuename locationname casino casinoname cardroom pokerroom room club
    where site place ort spielort lieu lugar local luogo sala locatie 地點 地点 場地 场地 場館
    場所 店舗 会場 장소`,
  game: `game gamename pokergame gamevariant pokervariant variant gametype gameplayed spiel
    variante jeu juego jogo gioco spel 遊戲 游戏 ゲーム 게임`,
  limit: 'limit limittype bettingstructure',
  type: `type format gameformat variant gametype category kind mode entrytype cashtournament
    cashortournament cashmtt typ art tipo 類型 类型 種類 유형`,
  isTournament: 'istournament tournament tourney mtt turnier tournamentname entrants',
  stakes: `stakes stake blinds blind sbbb blindlevel level limit limits gamestakes stakesgame
    limite limites ciegas bui 盲注 級別 级别 ブラインド レート ステークス 블라인드`,
  smallBlind: 'smallblind sb 小盲',
  bigBlind: 'bigblind bb bbsize 大盲',
  currency: `currencycode currency ccy curr cur wahrung waehrung devise moneda moeda valuta 幣別
    幣種 币种 貨幣 货币 通貨 통화`,
  buyIn: `buyin initialbuyin firstbuyin buyinamount boughtin boughtinfor buyins buy bi cashin
    moneyin amountin chipsin infor in entryfee entry cost startingstack einsatz einkauf cave mise
    entrada compra inkoop 買入 买入 バイイン 바이인`,
  rebuyCount: `rebuycount rebuyscount countrebuys countofrebuys numberofrebuys numrebuys
    noofrebuys rebuys rebuy totalrebuys reentries reentry`,
  buyInCount: 'buyincount countbuyins countofbuyins numberofbuyins noofbuyins bullets buyins',
  rebuyTotal: `rebuytotal rebuystotal totalrebuys totalrebuy rebuycosts rebuycost rebuyamount
    rebuysamount rebuys rebuy rebuysaddons rebuyaddon addoncosts addoncost addonamount addons
    addon topups topup reloads reload additionalbuyin additionalbuyins extrabuyin extrabuyins
    secondbuyin thirdbuyin reentries reentry nachkauf
    recave recaves recompra recompras 補碼 补码 加買 リバイ 리바이`,
  totalBuyIn: `totalbuyin totalbuyins buyintotal totalinvestment totalinvested totalin totalcost
    amountinvested invested investment 總買入 总买入`,
  fee: 'fee fees entryfee',
  cashOut: `cashout cashedout cashoutamount totalcashout cashouts totalout moneyout amountout
    chipsout outfor out endingstack endstack finalstack leftwith cashed return auszahlung sortie
    salida retiro saida uitbetaling 兌現 兑现 買出 买出 帶走 結算 结算 キャッシュアウト 캐시아웃`,
  prize: 'prize prizemoney prizewon payout tournamentwinnings preisgeld premio 獎金 奖金 賞金 상금',
  bounties: 'bounties bountieswon bountywinnings',
  profit: `netprofit netresult net netprofitloss netwinloss netwin netwon netwinnings netgain
    netpl netpnl netamount profit profitloss profitorloss profitandloss profits pl pnl pandl
    result results winloss winlose wonlost wonloss winslosses gainloss wl plusminus updown
    grossprofit winnings amountwon won win wins gain gains earnings totalprofit totalprofitloss
    totalwinloss totalpl amount gewinnverlust ergebnis gewinn netto resultat benefice resultado
    ganancia beneficio lucro risultato profitto resultaat winst 盈虧 盈亏 盈利 輸贏 输赢 損益 利潤
    利润 収支 수익 손익 金額 金额 금액`,
  loss: 'loss losses lost amountlost verlust perte perdida',
  outcome:
    'outcome result winloss winlose wonlost winorloss wl won win type status 輸贏 输赢 勝敗 승패',
  tags: 'tags labels',
  notes: `notes note comments comment remarks memo description notizen notiz kommentar bemerkung
    commentaire commentaires notas comentarios 備註 备注 メモ 備考 메모 비고`,
};
