/** Aircraft of one airline and type that fly round trips from one base. */
export interface Fleet {
  airlineIata: string;
  airlineIcao: string;
  /** Each `?` becomes a letter and each `#` a digit. */
  registrationPattern: string;
  /** First two hexadecimal digits of the addresses, from the block of the state of registry. */
  addressPrefix: string;
  type: string;
  airframeCount: number;
  firstFlightNumber: number;
  baseIata: string;
  destinationIatas: string[];
}

type FleetRow = [
  airlineCodes: string,
  registrationPattern: string,
  addressPrefix: string,
  type: string,
  airframeCount: number,
  firstFlightNumber: number,
  baseIata: string,
  destinationIatas: string,
];

const FLEET_ROWS: FleetRow[] = [
  ['KL KLM', 'PH-A??', '48', 'B738', 44, 1201, 'AMS', 'LHR CDG OSL CPH BCN FCO MAD MAN ZRH VIE ARN MUC EDI LIS DUB'],
  ['KL KLM', 'PH-E??', '48', 'E190', 40, 1601, 'AMS', 'BRS HAM BLL NCE GVA BER FRA ABZ BGO PRG STR BHX GOT TLS LIN'],
  ['KL KLM', 'PH-V??', '48', 'B789', 26, 601, 'AMS', 'JFK ATL HKG YYZ DXB SFO NBO DEL BOS SIN ORD GRU LAX'],
  ['HV TRA', 'PH-H??', '48', 'B738', 20, 5101, 'AMS', 'BCN AGP ALC FAO PMI NAP ATH OPO INN VLC'],
  ['U2 EZY', 'OE-I??', '44', 'A320', 12, 7801, 'AMS', 'LGW MXP BSL GLA VCE LTN PRG'],
  ['BA BAW', 'G-E???', '40', 'A320', 54, 401, 'LHR', 'AMS CDG EDI FRA MAD DUB GVA CPH FCO BER ZRH OSL'],
  ['BA BAW', 'G-Y???', '40', 'B772', 30, 101, 'LHR', 'JFK BOS HKG DXB ORD LAX JNB YYZ JFK DEL'],
  ['U2 EZY', 'G-U???', '40', 'A20N', 34, 8001, 'LGW', 'AMS BCN NCE EDI BER MXP CPH FAO HAM'],
  ['FR RYR', 'EI-D??', '4c', 'B738', 34, 2001, 'STN', 'DUB BER CGN BGY KRK MAD BLL PRG EIN WAW'],
  ['EI EIN', 'EI-N??', '4c', 'A320', 14, 601, 'DUB', 'AMS LHR BRU DUS CDG BER'],
  ['AF AFR', 'F-G???', '39', 'A320', 34, 1001, 'CDG', 'AMS LHR CPH BER OSL MAD FCO HAM ARN'],
  ['LH DLH', 'D-A???', '3c', 'A321', 36, 901, 'FRA', 'AMS LHR MAN CDG DUB BCN OSL VIE EDI WAW'],
  ['EW EWG', 'D-B???', '3c', 'A319', 18, 9401, 'DUS', 'LHR MAN PMI BHX VIE DUB CPH ZRH'],
  ['SN BEL', 'OO-S??', '44', 'A319', 16, 2201, 'BRU', 'CPH OSL LHR MAD BER ARN GVA HAM'],
  ['SK SAS', 'SE-R??', '4a', 'A20N', 18, 501, 'CPH', 'AMS LHR CDG BRU OSL ARN KEF HEL'],
  ['LX SWR', 'HB-J??', '4b', 'BCS3', 14, 701, 'ZRH', 'AMS LHR BER FCO BCN MAN'],
  ['IB IBE', 'EC-M??', '34', 'A321', 14, 3001, 'MAD', 'AMS LHR CDG LIS BCN FCO'],
  ['TK THY', 'TC-J??', '4b', 'A321', 14, 1901, 'IST', 'AMS LHR FRA ATH DXB CAI'],
  ['EK UAE', 'A6-E??', '89', 'A388', 20, 101, 'DXB', 'AMS LHR BOM SIN HKG JNB DEL'],
  ['DL DAL', 'N###DN', 'a1', 'A333', 12, 41, 'JFK', 'AMS LHR CDG LAX SEA AMS'],
  ['B6 JBU', 'N###JB', 'a2', 'A320', 52, 101, 'JFK', 'BOS MCO FLL BUF ORD LAX SFO CLT DEN ATL'],
  ['AA AAL', 'N###AN', 'a3', 'B738', 40, 1001, 'LGA', 'ORD DCA MIA DFW CLT YYZ BOS'],
  ['UA UAL', 'N###UA', 'a4', 'B739', 44, 301, 'EWR', 'ORD DEN IAH SFO BOS MCO IAD YUL'],
  ['DL DAL', 'N###DU', 'a9', 'BCS1', 60, 5001, 'LGA', 'BOS DCA BUF RDU PIT YUL PWM ORF'],
  ['UA UAL', 'N###UW', 'a5', 'A320', 26, 1201, 'DEN', 'ORD SFO SEA LAX IAH PHX MSP'],
  ['DL DAL', 'N###DA', 'a6', 'B739', 30, 801, 'ATL', 'LGA MCO ORD DFW BOS MIA DTW'],
  ['WN SWA', 'N###WN', 'a7', 'B38M', 26, 201, 'LAX', 'LAS SFO PHX DEN SEA SLC HNL'],
  ['AS ASA', 'N###AS', 'a8', 'B739', 22, 101, 'SEA', 'SFO LAX ANC YVR DEN ORD'],
  ['AC ACA', 'C-F???', 'c0', 'BCS3', 22, 401, 'YYZ', 'YUL LGA YVR ORD YYC YHZ'],
  ['CX CPA', 'B-L??', '78', 'A333', 54, 401, 'HKG', 'TPE MNL BKK SIN PVG ICN HND PEK SGN KIX'],
  ['UO HKE', 'B-K??', '78', 'A21N', 24, 101, 'HKG', 'TPE DAD KIX MNL HAN OKA'],
  ['HX CRK', 'B-M??', '78', 'A320', 50, 101, 'HKG', 'HAK SYX XMN KHH TPE HAN NNG FOC'],
  ['CZ CSN', 'B-3###', '78', 'B738', 70, 3001, 'CAN', 'HAK SYX XMN PVG MNL HAN TPE SGN'],
  ['ZH CSZ', 'B-5###', '78', 'B738', 70, 9001, 'SZX', 'HAK XMN NNG WUH CSX FOC SYX KWL'],
  ['SQ SIA', '9V-S??', '76', 'A359', 20, 801, 'SIN', 'HKG BKK CGK SYD KUL DEL'],
  ['NH ANA', 'JA###A', '86', 'B788', 24, 51, 'HND', 'CTS FUK OKA ICN HKG HNL ANC'],
  ['QF QFA', 'VH-V??', '7c', 'B738', 22, 401, 'SYD', 'MEL BNE ADL AKL PER'],
  ['NZ ANZ', 'ZK-N??', 'c8', 'A21N', 14, 101, 'AKL', 'WLG CHC SYD NAN APW RAR'],
  ['LA TAM', 'PR-M??', 'e4', 'A320', 14, 3001, 'GRU', 'GIG BSB EZE SCL'],
  ['SA SAA', 'ZS-S??', '00', 'A320', 8, 301, 'JNB', 'CPT DUR NBO'],
];

export const FLEETS: Fleet[] = FLEET_ROWS.map((row) => {
  const [airlineCodes, registrationPattern, addressPrefix, type, airframeCount, firstFlightNumber, baseIata] = row;
  const [airlineIata = '', airlineIcao = ''] = airlineCodes.split(' ');
  const destinationIatas = row[7].split(' ');
  return {
    airlineIata,
    airlineIcao,
    registrationPattern,
    addressPrefix,
    type,
    airframeCount,
    firstFlightNumber,
    baseIata,
    destinationIatas,
  };
});
