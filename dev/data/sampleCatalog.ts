import type {OrderType, Shift, ToolStatus} from '../../src/domain/records';

// Every name and figure in this file is invented.

/** `intervalUse` is roughly how much of its interval the tool has used today. */
type ToolRow = [
  number: string,
  customer: string,
  cavities: number,
  serviceInterval: number,
  intervalUse: number,
  status?: ToolStatus,
];

export const TOOL_ROWS: ToolRow[] = [
  ['WZ-1042', 'Nordwerk Drives', 1, 120_000, 1.03, 'service'],
  ['WZ-2210', 'Alder Seating', 2, 100_000, 0.91],
  ['WZ-1530', 'Kestrel Connectors', 4, 150_000, 0.78],
  ['WZ-1988', 'Nordwerk Drives', 1, 200_000, 0.55, 'service'],
  ['WZ-0877', 'Brenk Appliances', 1, 250_000, 0.36],
  ['WZ-3105', 'Kestrel Connectors', 8, 500_000, 0.12, 'idle'],
  ['WZ-3180', 'Kestrel Connectors', 4, 300_000, 0.3],
  ['WZ-0412', 'Halden Locks', 2, 150_000, 0.22],
  ['WZ-0655', 'Halden Locks', 2, 150_000, 0.08],
  ['WZ-0921', 'Brenk Appliances', 1, 120_000, 0.34],
  ['WZ-1107', 'Nordwerk Drives', 2, 200_000, 0.17],
  ['WZ-1264', 'Vireo Lighting', 4, 250_000, 0.62],
  ['WZ-1378', 'Vireo Lighting', 2, 180_000, 0.27],
  ['WZ-1719', 'Alder Seating', 1, 100_000, 0.14],
  ['WZ-1846', 'Alder Seating', 2, 120_000, 0.38],
  ['WZ-2034', 'Brenk Appliances', 2, 200_000, 0.05],
  ['WZ-2391', 'Tessin Rail', 1, 80_000, 0.25, 'idle'],
  ['WZ-2458', 'Tessin Rail', 1, 100_000, 0.33],
  ['WZ-2673', 'Kestrel Connectors', 6, 400_000, 0.2],
  ['WZ-2805', 'Vireo Lighting', 4, 250_000, 0.11],
  ['WZ-2947', 'Halden Locks', 2, 150_000, 0.49],
  ['WZ-3022', 'Nordwerk Drives', 1, 120_000, 0.19, 'idle'],
  ['WZ-3266', 'Alder Seating', 2, 180_000, 0.29],
  ['WZ-3340', 'Brenk Appliances', 2, 200_000, 0.15],
  ['WZ-0230', 'Tessin Rail', 1, 80_000, 0.7, 'scrapped'],
];

export const HIGH_SCRAP_TOOL_NUMBER = 'WZ-1530';
export const STEEL_GRADES = ['1.2379', '1.2379', '1.2363', '1.3343', '1.2767'];
export const TECHNICIANS = ['J. Brandt', 'A. Yilmaz', 'R. Costa'];

export const OPERATORS: Record<Shift, string[]> = {
  A: ['M. Keller', 'T. Okafor'],
  B: ['S. Novak', 'D. Lindqvist'],
  C: ['L. Moreau'],
};

type PartRow = [
  articleNo: string,
  name: string,
  reorderPoint: number,
  unitPriceCents: number,
  location: string,
];

export const PART_ROWS: PartRow[] = [
  ['PP-0800', 'Piercing punch Ø8', 4, 3800, 'Drawer 3'],
  ['PP-0500', 'Piercing punch Ø5', 4, 2950, 'Drawer 3'],
  ['PL-0600', 'Pilot pin Ø6', 6, 1420, 'Drawer 4'],
  ['DB-0800', 'Die button Ø8', 4, 3180, 'Drawer 5'],
  ['DS-2564', 'Die spring 25×64 blue', 8, 740, 'Shelf C-2'],
  ['DS-3276', 'Die spring 32×76 red', 8, 1160, 'Shelf C-2'],
  ['GS-0750', 'Gas spring 750 daN', 2, 14_800, 'Shelf C-4'],
  ['GB-3200', 'Guide bush Ø32', 4, 4690, 'Shelf A-1'],
  ['GP-3200', 'Guide pillar Ø32×160', 2, 5840, 'Shelf A-1'],
  ['SH-0010', 'Shim set 0.1 mm', 5, 1250, 'Drawer 7'],
  ['SB-1040', 'Stripper bolt M10×40', 10, 390, 'Drawer 9'],
  ['LG-0400', 'Slideway grease 400 g', 3, 1890, 'Cabinet 1'],
];

interface OrderTemplate {
  steps: string[];
  downtimeHours: number;
  /** The quantity by article number. A done order uses some of these. */
  parts: Record<string, number>;
}

export const ORDER_TEMPLATES: Record<OrderType, OrderTemplate> = {
  grinding: {
    steps: [
      'Strip and clean the die',
      'Grind punches 0.2 mm',
      'Shim to height',
      'Check first parts',
    ],
    downtimeHours: 5.5,
    parts: {'PP-0800': 2, 'SH-0010': 1},
  },
  repair: {
    steps: ['Find the cause', 'Replace worn guides', 'Try out on the press'],
    downtimeHours: 7,
    parts: {'GB-3200': 2, 'GP-3200': 2, 'SB-1040': 4, 'GS-0750': 1},
  },
  inspection: {
    steps: ['Check cutting edges', 'Measure burr height'],
    downtimeHours: 1,
    parts: {},
  },
  polishing: {
    steps: ['Polish draw radii', 'Check the surface'],
    downtimeHours: 2.5,
    parts: {},
  },
  punchChange: {
    steps: ['Remove the stripper plate', 'Fit new punches', 'Check clearance'],
    downtimeHours: 2,
    parts: {'PP-0500': 2, 'DB-0800': 2, 'PL-0600': 2},
  },
  springChange: {
    steps: ['Release the preload', 'Fit new springs'],
    downtimeHours: 1.5,
    parts: {'DS-2564': 4, 'DS-3276': 4},
  },
  lubrication: {
    steps: ['Clean the guides', 'Grease pillars and cams'],
    downtimeHours: 0.5,
    parts: {'LG-0400': 1},
  },
};
