/** A family of connected graphs without crossing edges. A trail such as 'BHE' lists vertex names. */
export interface Pattern {
  name: string;
  /** "x,y" of the vertices A, B, C and so on, with x in [0, 12] and y in [0, 8]. */
  coordinates: string;
  /** A closed trail that every variant includes. */
  outline: string;
  /** Edges from the last vertex to the outline, of which no two cross. */
  spokes?: string[];
  /**
   * By number of odd vertices, the trails that each variant adds to the outline.
   * A variant with 2n odd vertices has exactly n open trails.
   */
  variants: Partial<Record<number, string[]>>;
}

export const PICTURE_PATTERNS: Pattern[] = [
  {
    name: 'house',
    coordinates: '0,8 0,4 3,0 9,0 12,4 12,8 6,8 6,4',
    outline: 'ABCDEFGA',
    spokes: ['HA', 'HB', 'HC', 'HD', 'HE', 'HF', 'HG'],
    variants: {
      0: ['BHGB CHEC', 'BHEGB'],
      2: ['BHEGB CHG', 'CHBGHE', 'CHEGHB'],
      4: ['BHE CHG', 'BHE CH', 'CHB DHEG'],
      6: ['BHE CHG DH', 'BHE CHF AHG', 'BHE CHG HF'],
      8: ['BHE CHG AHD HF'],
    },
  },
  {
    name: 'rocket',
    coordinates: '12,4 9,1.4 4,1.4 0,0 1.5,4 0,8 4,6.6 9,6.6 6.5,4',
    outline: 'ABCDEFGHA',
    spokes: ['IA', 'IB', 'IC', 'IE', 'IG', 'IH'],
    variants: {
      0: ['CEGC BIHB', 'BHICGIB', 'CEGIC'],
      2: ['CEGC BH', 'BIHB CG', 'BIHB CEG', 'BIHB CEGI', 'CEGC BHIC'],
      4: ['BH CG', 'BH CEG', 'CIH BIG', 'CEGC CIH BIG'],
      6: ['BH CIG EI', 'CG BIH AI', 'CIH BIG AIE'],
    },
  },
  {
    name: 'fish',
    coordinates: '0,4 2.2,0.5 6.8,0.5 9.2,4 12,1 12,7 6.8,7.5 2.2,7.5 4.5,4',
    outline: 'ABCDEFDGHA',
    spokes: ['IA', 'IB', 'IC', 'ID', 'IG', 'IH'],
    variants: {
      0: ['BHICGIB', 'BIHB'],
      2: ['BIHB CG', 'CIHBIG', 'BHIGC', 'BIHB CID'],
      4: ['BH CG', 'BH CIG', 'CIH BIG'],
      6: ['BH CIG ID', 'CG BIH AI'],
    },
  },
  {
    name: 'boat',
    coordinates: '0,4 3,8 6,8 9,8 12,4 9,4 6,0 3,4 6,4',
    outline: 'ABCDEFGHA',
    spokes: ['IB', 'IC', 'ID', 'IF', 'IG', 'IH'],
    variants: {
      0: ['HIFCH', 'BHIB DFID'],
      2: ['HIFCH GIC', 'BHIFD', 'GIHCFI', 'BHIFCI', 'GIHCFD'],
      4: ['HIF GIC', 'BHIFD GI', 'HIF BID'],
      6: ['HIF GI BID', 'HIF GIC BID'],
    },
  },
  {
    name: 'crown',
    coordinates: '1,8 0,0.5 3.5,4 6,0 8.5,4 12,0.5 11,8 6,8',
    outline: 'ABCDEFGHA',
    variants: {
      0: ['CEHC'],
      2: ['ACHEG', 'ACEG', 'ACEHC', 'ACHD', 'ACHE'],
      4: ['AC EG', 'ACHEG DH', 'CHE DH', 'CEHC AC EG'],
      6: ['AC EG DH'],
    },
  },
  {
    name: 'gem',
    coordinates: '0,3 2.5,0 6,0 9.5,0 12,3 6,8 4,3 8,3',
    outline: 'ABCDEFA',
    variants: {
      0: ['CGFHC'],
      2: ['AGHE CGFHC', 'BGFHD CGHC', 'AGCHFG', 'AGHCGFHD'],
      4: ['AGHE GFH', 'AGHE GCH', 'AGHE BGFHD'],
      6: ['AGHE BGFHD GCH', 'AGHE BG DH'],
    },
  },
  {
    name: 'cat',
    coordinates: '0.5,0 4.2,1.8 7.8,1.8 11.5,0 11.5,4.8 6,8 0.5,4.8 6,4.8',
    outline: 'ABCDEFGA',
    spokes: ['HB', 'HC', 'HE', 'HF', 'HG'],
    variants: {
      0: ['GBHG CEHC'],
      2: ['BGHEC', 'GBHCE', 'GBHG CE', 'CEHBGHF'],
      4: ['BGHEC HF', 'GBHCE HF'],
      6: ['BHC GHE HF'],
    },
  },
  {
    name: 'wheel',
    coordinates: '3.8,0 8.2,0 11,2.4 11,5.6 8.2,8 3.8,8 1,5.6 1,2.4 6,4',
    outline: 'ABCDEFGHA',
    spokes: ['IA', 'IB', 'IC', 'ID', 'IE', 'IF', 'IG', 'IH'],
    variants: {
      0: ['AFIBEIA'],
      2: ['AFIBE', 'AFIA CID'],
      4: ['AIE CIG', 'AF BE'],
      6: ['AIE BIF CIG', 'AIE CIG IB'],
      8: ['AIE BIF CIG DIH', 'AIE BIF CIG ID'],
    },
  },
  {
    name: 'window',
    coordinates: '0,0 4,0 8,0 12,0 12,4 12,8 8,8 4,8 0,8 0,4 4,4 8,4',
    outline: 'ABCDEFGHIJA',
    variants: {
      6: ['BKH CLG JKLE', 'BKH CLG KL'],
      8: ['BKH CLG JK LE', 'BKH CLG JKLE AK', 'BKH CLG JKLE AKI', 'BKH CLG AKI DLF', 'BKH CLG AKI KL'],
      10: ['BKH CLG JKLE AK LF', 'BKH CLG AKI DLF KL', 'BKH CLG JKLE AK LD'],
    },
  },
];

/** A repeated count is drawn more often, which offsets its smaller number of pictures. */
export const WEIGHTED_ODD_COUNTS = [2, 4, 4, 6, 6, 6, 8, 8, 8, 8, 10, 10, 10, 10];

export const PARK_PATTERN: Pattern = {
  name: 'park',
  coordinates: '0,0 6,0 12,0 12,4 12,8 6,8 0,8 0,4 6,4',
  outline: 'ABCDEFGHA',
  variants: {
    0: [
      'BDFHB',
      'BIHB DIFD',
      'BDIHB',
      'BDFIB',
      'BDFIHB',
      'BIHB',
      'AFCIA',
      'AFIA BDIB',
      'AFIA BEIB',
      'ADFA',
      'AFDIA',
    ],
    2: [
      'BDFHB HID',
      'BDFHB BIF',
      'HBDF',
      'BIHB DF',
      'HBIFD',
      'BHIDF',
      'BDIHB IF',
      'BIHB IE',
      'AFCIA BIF',
      'AFIA BD',
      'AFIBE',
      'AFDIB',
    ],
    4: ['BIF HID', 'BH DF', 'AIE CIG', 'HBD GIE', 'AFC BIF', 'AF BE'],
  },
};
