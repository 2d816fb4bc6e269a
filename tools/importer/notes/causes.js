// What the importer had to guess or leave out: what it says, and what the maintainer can do.

const guess = (message, advice) => ({ message, advice, isGuess: true });
const lack = (message, advice) => ({ message, advice, isGuess: false });

const ADD_DOOR = 'Add a door node on its wall, with the same level.';
const DRAW_PATH = 'Draw a footway that ends on it.';

export const CAUSES = {
  doorless: guess('It has no door, so routes end in the corridor beside it', ADD_DOOR),
  streetFront: guess('It has no door, so routes end at its outer wall', ADD_DOOR),
  sealedRoom: lack('It has no door, and no corridor beside it', ADD_DOOR),
  closedDoor: lack(
    'Its door, or the corridor outside it, is closed, so no route leads to it',
    'Tag the door access=private if people do go there.',
  ),
  closedBuilding: lack(
    'The building is closed or being built, so no route leads to it',
    'Remove that tag when it opens.',
  ),
  enclosedBuilding: lack(
    'Neither a path nor open ground leads to this building',
    'Draw the path to its entrance, with the gate or archway that it goes through.',
  ),
  guessedOpening: guess(
    'It has no door on this floor, so the way into it is a guess',
    'Add a door node on its wall, with level or repeat_on.',
  ),
  strayDoor: lack(
    'This door is on no wall of its floor, and is left out',
    'Move it onto a wall, or correct its level.',
  ),
  blindEntrance: lack(
    'This entrance opens onto no corridor or room',
    'Draw the corridor up to it, or correct its level.',
  ),
  undrawnLobby: guess(
    'No floor is drawn behind this entrance, so routes go straight on to the corridor',
    'Draw the corridor up to it.',
  ),
  emergencyExitOnly: lack(
    'Routes never use this emergency exit, and its building has no other outer door',
    'Draw the entrance, or tag this one entrance=yes if people come in by it.',
  ),
  pathlessEntrance: lack('No path leads to this entrance', DRAW_PATH),
  farFromPath: guess(
    'No path leads to this entrance, so routes cross open ground to it, which is not step-free',
    DRAW_PATH,
  ),
  unmarkedEntrance: guess(
    'This outer door is the only way in, so it is taken as an entrance',
    'Tag it entrance=yes, or draw the real entrance.',
  ),
  pathAtWall: guess(
    'A path meets a corridor here with no door, and is taken as the way in',
    'Add a node with entrance=yes.',
  ),
  guessedEntrance: guess(
    'The building has no entrance, so routes to it end at the wall nearest a path',
    'Tag a node on its outline with entrance=main or entrance=yes.',
  ),
  openGround: guess(
    'The map has no paths outdoors here, so routes cross the open ground, which is not step-free',
    'Draw the footways, steps and gates.',
  ),
  pathGap: guess(
    'This path stops just short of another, so routes cross the gap, which is not step-free',
    'Make them share a node, or draw the fence or wall between them.',
  ),
  pathThroughFence: guess(
    'A path goes through this fence or wall with no gate, so it is a last resort and not step-free',
    'Add a node with barrier=gate or barrier=entrance, or end the path there.',
  ),
  lineThroughWall: guess(
    'A line goes through a wall here with no door, and is the only way on',
    'Add a door node where they cross.',
  ),
  corridorGap: guess(
    'Two corridors stop just short of each other here, so routes cross only if there is no other way',
    'Make them touch, or draw the door or wall between them.',
  ),
  oneWayPoint: guess(
    'A point has no direction, so this one is passed both ways',
    'Put oneway=yes on the path through it, or tag it entrance=entrance or entrance=exit.',
  ),
  privateWay: guess(
    'This private door is the only way to some places, so routes use it',
    'Draw a public way, or leave it if that is right.',
  ),
  looseFlight: lack(
    'An end of these steps or this ramp meets no corridor',
    'End the line in a corridor on each of its levels, drawn in the direction of incline.',
  ),
  skippedFloor: guess(
    'These stairs are not drawn on a floor that they pass, so they are a last resort',
    'Draw them on every floor, or once with a range of levels.',
  ),
  shaftByName: guess(
    'Only its name says that it is stairs or a lift, and it is taken as one',
    'Tag it stairs=yes or highway=elevator, or give it a room tag.',
  ),
  noLevel: guess('It has no level, so it is put on the ground floor', 'Give it a level.'),
  noOutline: guess(
    'These rooms lie in no building, so an outline was made up for them',
    'Draw the outline, with building and a name.',
  ),
  beyondOutline: guess(
    'It lies outside the building whose floor it continues, and is taken as part of it',
    'Widen the outline, or draw one of its own.',
  ),
  unclosed: lack(
    'Its outline is not closed, so it is left out',
    'Join its last node to its first.',
  ),
  unreadTag: lack(
    'This value is not read on such a shape',
    'If it matters to walkers, use a tag from docs/map-tags.md.',
  ),
  unknownBarrier: guess(
    'This barrier is not known, so a line is taken as a wall and a point as not step-free',
    'Use a value from docs/map-tags.md.',
  ),
  straySign: lack(
    'This QR anchor is near no path on its floor, and is left out',
    'Move it into a corridor or beside a path, and check its level.',
  ),
  closedSign: lack(
    'This QR anchor is on a way that is closed, so it is left out unless its sign is printed',
    'Open the way again, or move the anchor.',
  ),
  strayLabel: lack(
    'This code labels no room of its own on its floor, and is left out',
    'Move it into its room and check its level, or tag it indoor=room.',
  ),
  strayPlace: lack(
    'This place is near no corridor or path, and is left out',
    'Move it beside one or draw one to it, and check its level.',
  ),
};
