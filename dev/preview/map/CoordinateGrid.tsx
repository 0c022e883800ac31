import { clamp, range } from 'es-toolkit/math';
import { degreesAcross, offsetOf, pointAt, wrapLongitude, type Offset } from '@/lib/map/mercator';
import type { Camera } from '@/services/device/mapView';
import { fonts } from '@/theme';

interface Props {
  camera: Camera;
  /** How far from the middle to draw. */
  reach: Offset;
}

const FIRST_ZOOM = 12;
const FINEST_STEP = 0.0002;
const STEPS = [0.05, 0.02, 0.01, 0.005, 0.002, 0.001, 0.0005];
const WIDEST_CELL = 260;
const FINE_LINES = 5;
const INK = '#7C7358';

const multiplesBetween = (from: number, to: number, step: number) =>
  range(Math.floor(from / step), Math.ceil(to / step));

/** Gives the eye something to hold on to, and measure by, closer in than the basemap goes. */
export function CoordinateGrid({ camera, reach }: Props) {
  if (camera.zoom < FIRST_ZOOM) return null;
  const step =
    STEPS.find((degrees) => degrees <= degreesAcross(WIDEST_CELL, camera.zoom)) ?? FINEST_STEP;
  const halfWidth = degreesAcross(reach.x, camera.zoom);
  const latitudeAt = (y: number) => pointAt({ x: 0, y }, camera).lat;
  const columns = (by: number) =>
    multiplesBetween(camera.center.lng - halfWidth, camera.center.lng + halfWidth, by);
  const rows = (by: number) => multiplesBetween(latitudeAt(reach.y), latitudeAt(-reach.y), by);
  const place = (column: number, row: number, by: number) =>
    offsetOf({ lat: row * by, lng: column * by }, camera);

  const lines = (by: number) =>
    [
      ...columns(by).map((column) => `M${place(column, 0, by).x} ${-reach.y}V${reach.y}`),
      ...rows(by).map((row) => `M${-reach.x} ${place(0, row, by).y}H${reach.x}`),
    ].join('');

  function label(column: number, row: number, degrees: number, turn: number) {
    const { x, y } = place(column, row, step);
    return (
      <text key={`${column} ${row}`} transform={`translate(${x} ${y}) rotate(${turn})`} y={-4}>
        {degrees.toFixed(Math.ceil(-Math.log10(step)))}°
      </text>
    );
  }

  // On the black squares of a chessboard, so that each line is named in any view.
  const labels = columns(step).flatMap((column) =>
    rows(step)
      .filter((row) => (column + row) % 2 === 0)
      .flatMap((row) => [
        label(column + 0.5, row, row * step, 0),
        label(column, row + 0.5, wrapLongitude(column * step), -90),
      ]),
  );

  // It grows stronger as the basemap fades.
  const strength = clamp((camera.zoom - 13) / 2, 0, 1);
  return (
    <>
      <g stroke={INK} shapeRendering="crispEdges">
        <path d={lines(step / FINE_LINES)} strokeOpacity={0.09 * strength} />
        <path d={lines(step)} strokeOpacity={0.14 + 0.08 * strength} />
      </g>
      <g
        fill={INK}
        fillOpacity={0.6 + 0.4 * strength}
        fontFamily={fonts.regular}
        fontSize={10}
        textAnchor="middle"
      >
        {labels}
      </g>
    </>
  );
}
