const light = {
  land: '#F3ECE6',
  /** Land, thinned, to set small print on. */
  veil: '#F3ECE6CC',
  builtUp: '#EEE4DC',
  park: '#D8E8CF',
  water: '#BBD8EA',
  street: '#FFFFFF',
  road: '#FFFFFF',
  roadEdge: '#E3D6CD',
  motorway: '#FCF3E4',
  rail: '#CDBFB9',
  label: '#766666',
  waterLabel: '#3F6A86',
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: '#130E0F',
  veil: '#130E0FCC',
  builtUp: '#181213',
  park: '#16231A',
  water: '#132532',
  street: '#261E1F',
  road: '#332929',
  roadEdge: '#0D0909',
  motorway: '#3D322D',
  rail: '#473B3A',
  label: '#9A8988',
  waterLabel: '#86A9C0',
};

/** Quiet, so that the prices stand out. */
export const mapColors = { light, dark };
