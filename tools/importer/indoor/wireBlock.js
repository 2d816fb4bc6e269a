import { joinIndoorPoints } from '../places/indoorPoints.js';
import { addGapCrossings } from './corridorGaps.js';
import { addCorridorStops } from './doorlessRooms.js';
import { addDoors } from './doors.js';
import { addFlights } from './flights.js';
import { addLines, wireHallWithLines } from './lines.js';
import { addOpenings } from './openings.js';
import { openPublicRooms } from './passages.js';
import { roomsByPlace } from './roomStacks.js';
import { addPointStops, findShafts, linkStops, wireShaftFloor } from './shafts.js';
import { addSpaces } from './spaces.js';

/**
 * Adds the public ways inside a block to the graph. Doors are found first and left shut, since
 * which of them routes need depends on the whole campus.
 */
export function wireBlock(graph, block, notes, onProgress) {
  const storeys = [...block.storeys.values()];
  findShafts(block);
  for (const storey of storeys) {
    onProgress(`Finding the doors of ${block.buildings[0].id}, level ${storey.level}`);
    addSpaces(storey);
    addLines(graph, storey);
    addDoors(graph, storey, notes);
    addGapCrossings(graph, storey, notes);
    joinIndoorPoints(graph, storey, notes);
  }
  addOpenings(graph, storeys, notes);
  addFlights(graph, block, notes);
  addPointStops(graph, block);
  block.roomStacks = roomsByPlace(storeys);
  addCorridorStops(graph, storeys, block.roomStacks);

  for (const storey of storeys) {
    onProgress(`Tracing the corridors of ${block.buildings[0].id}, level ${storey.level}`);
    for (const space of storey.spaces) {
      if (space.kind === 'hall') wireHallWithLines(graph, space);
      if (space.kind === 'shaft') wireShaftFloor(graph, space);
    }
    openPublicRooms(graph, storey);
  }
  for (const shaft of block.shafts) linkStops(graph, shaft);
}
