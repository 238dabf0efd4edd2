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
  rail: '#BFB0AB',
  label: '#766666',
  waterLabel: '#3F6A86',
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: '#241D1E',
  veil: '#241D1ECC',
  builtUp: '#292122',
  park: '#233026',
  water: '#1B2C38',
  street: '#362C2D',
  road: '#453939',
  roadEdge: '#1E1718',
  motorway: '#4F413B',
  rail: '#655756',
  label: '#A59492',
  waterLabel: '#86A9C0',
};

/** Quiet, so that the prices stand out. */
export const mapColors = { light, dark };
