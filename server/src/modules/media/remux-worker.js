import { argv } from 'node:process';
import { remuxFile } from './remux.js';

const [inputPath = '', outputPath = ''] = argv.slice(2);
await remuxFile(inputPath, outputPath);
