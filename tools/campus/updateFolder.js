import path from 'node:path';
import { boxAround } from '../../src/utils/geo.js';
import { hashOf } from '../hash.js';
import { recordFilesIn, recordHomes } from '../issued/recordFiles.js';
import { counted } from '../terminal.js';
import {
  builtFiles,
  readManifest,
  REPORT_FILE,
  writeBuiltFolder,
  writeReportAlone,
} from './builtFolder.js';
import { fingerprintOf, hashOfFile } from './fingerprint.js';
import { findSources } from './sources.js';

function summaryOf({ buildings, floors, places, qrAnchors, dataVersion }) {
  const counts = [
    counted(buildings.length, 'building'),
    counted(floors.length, 'floor plan'),
    counted(places.length, 'place'),
    counted(qrAnchors.length, 'QR anchor'),
  ];
  return `${counts.join(', ')}; version ${dataVersion.version}`;
}

/** Swapped coordinates can be a true place too, as Cairo's are, so the user is shown which. */
function locationLine({ buildings, nodes }) {
  const corners = buildings.flatMap(({ outline }) => outline.coordinates[0]);
  const [west, south, east, north] = boxAround(
    corners.length ? corners : nodes.map(({ lng, lat }) => [lng, lat]),
  );
  const [lng, lat] = [(west + east) / 2, (south + north) / 2].map((degrees) => degrees.toFixed(5));
  return `The campus lies at latitude ${lat}, longitude ${lng}: https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}`;
}

/**
 * Brings the campus in `folder` up to date with its sources. With an error, only the report is
 * written.
 * @param {{ named: string[], bundled: string, encoding?: string }} input kept for a later refresh
 * @returns {Promise<{ report: string[], errors?: object[], wasBuilt?: boolean, summary?: string,
 *   location?: string, changes?: string[] }>} `changes` are lines on what was removed or moved
 */
export async function updateFolder(folder, input, { allowRemovals, onProgress }) {
  const last = readManifest(folder);
  const sources = findSources(input.named);

  const homes = recordHomes(input.named, folder);
  const sourceFiles = [
    ...sources.entries.filter(({ kind }) => kind && kind !== 'issued').map(({ file }) => file),
    ...homes.besideFolders.flatMap(recordFilesIn),
  ];
  // A file that is not read may be of any size, and only its name is reported.
  const unreadNames = sources.entries
    .filter(({ kind }) => !kind)
    .map(({ file }) => path.basename(file));
  // Taken before the build, so that a file saved while it runs is not thought to be in it.
  const fingerprint = fingerprintOf(sourceFiles, [input, unreadNames]);
  const isUpToDate =
    last?.fingerprint === fingerprint &&
    last.watched.every(({ file, hash }) => hash === hashOfFile(file));
  if (isUpToDate) return { ...last, wasBuilt: false, changes: [] };

  const { buildCampus } = await import('./buildCampus.js');
  const { campus, images, record, planSources, review, changes } = await buildCampus(sources, {
    encoding: input.encoding,
    allowRemovals,
    recordHomes: homes,
    onProgress,
  });
  if (!campus) {
    writeReportAlone(folder, review.page);
    return review;
  }

  const files = new Map([[REPORT_FILE, review.page], ...builtFiles(campus, images)]);
  const written = [...files].map(([name, content]) => [path.join(folder, name), content]);
  const manifest = {
    ...input,
    fingerprint,
    watched: [
      ...[...written, record].map(([file, content]) => ({
        file,
        hash: hashOf(content),
      })),
      ...planSources.map((file) => ({ file, hash: hashOfFile(file) })),
    ],
    summary: summaryOf(campus),
    location: locationLine(campus),
    report: review.report,
  };
  writeBuiltFolder(folder, files, manifest, new Map([record]));
  return { ...manifest, changes, wasBuilt: true };
}
