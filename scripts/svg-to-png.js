// Draws the SVG on stdin as a PNG on stdout, for callers that cannot wait for a promise.
import sharp from 'sharp';

process.stdin.pipe(sharp({ unlimited: true }).png()).pipe(process.stdout);
