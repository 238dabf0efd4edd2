import type { Point } from './lattice.ts';

const POINT = 1;
const LINE = 2;
const AREA = 3;

/** A layer, geometry type and properties of the OpenMapTiles schema. */
export interface Kind {
  layer: string;
  type: typeof POINT | typeof LINE | typeof AREA;
  tags: Record<string, string>;
}

export interface Shape {
  kind: Kind;
  /** An area runs clockwise and ends where it starts. */
  points: Point[];
}

const kind = (layer: string, type: Kind['type'], name: string): Kind => ({
  layer,
  type,
  tags: { class: name },
});

export const KINDS = {
  avenue: kind('transportation', LINE, 'primary'),
  road: kind('transportation', LINE, 'tertiary'),
  street: kind('transportation', LINE, 'minor'),
  rail: kind('transportation', LINE, 'rail'),
  river: kind('water', AREA, 'river'),
  park: kind('landcover', AREA, 'grass'),
  shops: kind('landuse', AREA, 'commercial'),
};

/** Names that nearly every town in Japan has. */
export const NEIGHBOURHOODS = Object.entries({
  本町: 'Honmachi',
  栄町: 'Sakaemachi',
  旭町: 'Asahimachi',
  緑町: 'Midorimachi',
  新町: 'Shinmachi',
  幸町: 'Saiwaicho',
  寺町: 'Teramachi',
  桜町: 'Sakuramachi',
  柳町: 'Yanagimachi',
  錦町: 'Nishikicho',
  泉町: 'Izumicho',
  宮前: 'Miyamae',
  若葉: 'Wakaba',
  末広: 'Suehiro',
  住吉: 'Sumiyoshi',
  青葉: 'Aoba',
  弥生: 'Yayoi',
}).map(([name, english]): Kind => ({
  layer: 'place',
  type: POINT,
  tags: { class: 'neighbourhood', name, 'name:en': english },
}));

export const isPoint = ({ type }: Kind) => type === POINT;

export const area = (areaKind: Kind, outline: Point[]): Shape => ({
  kind: areaKind,
  points: [...outline, ...outline.slice(0, 1)],
});
