import { createProjection, type LatLng } from '../../src/domain/geo/distance';

/** The centre of Sample Nagar, a metro neighbourhood. */
export const METRO_PIN: LatLng = { lat: 12.974, lng: 77.64 };

/** The centre of Samplepet, a small town. */
export const TOWN_PIN: LatLng = { lat: 13.258, lng: 76.478 };

/** The town's Jan Aushadhi outlet, 300 m from TOWN_PIN. Its protected radius is 1 km. */
export const TOWN_OUTLET: LatLng = createProjection(TOWN_PIN).toLatLng({ x: 300, y: 0 });

/** A town that no sample data covers. */
export const UNCOVERED_PIN: LatLng = { lat: 21.938, lng: 86.728 };
