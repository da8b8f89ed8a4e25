// Reads an SVG from stdin and writes it to stdout as a JPEG.
import sharp from 'sharp';

process.stdin.pipe(sharp().jpeg()).pipe(process.stdout);
