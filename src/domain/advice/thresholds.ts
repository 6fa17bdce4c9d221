/** Every threshold of the advice rules. The About screen shows these values. */
export const THRESHOLDS = {
  window: { startStepMin: 15, sunsetMarginMin: 30, morningEnd: '12:00' },
  rain: { chancePct: 40, precipMm: 0.2 },
  freezingBelowC: { home: 3, carwash: 0 },
  windGustKph: 40,
  heat: { tempC: 27, cloudBelowPct: 30, uv: 6, extremeTempC: 35 },
  coldBelowC: 8,
  outlook: {
    spanHours: 24,
    dryBelowChancePct: 30,
    dryBelowMm: 0.5,
    rainLikelyChancePct: 60,
    rainLikelyMm: 2,
    recommendationSpanHours: 6,
  },
  tips: {
    frostTempC: 0,
    frostWithinHours: 12,
    wetRoadsMm: 0.5,
    wetRoadsHours: 3,
    moderateHeatTempC: 24,
    moderateGustKph: 30,
  },
} as const;
