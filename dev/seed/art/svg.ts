import escapeHtml from 'escape-html';

import type { Size } from '@emberseal/domain/plans/model';

export type Shapes = string | false | readonly Shapes[];
type Look = Readonly<Record<string, string | number>>;

const joined = (shapes: Shapes): string =>
  typeof shapes === 'object' ? shapes.map(joined).join('') : shapes || '';

export function tag(name: string, look: Look, ...inside: Shapes[]): string {
  const attributes = Object.entries(look).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${attributes.join('')}>${joined(inside)}</${name}>`;
}

export const pen = (stroke: string, width: number) => ({ stroke, 'stroke-width': width });

export const box = (x: number, y: number, w: number, h: number, fill: string, look?: Look) =>
  tag('rect', { x, y, width: w, height: h, fill, ...look });

export const oval = (cx: number, cy: number, rx: number, ry: number, fill: string, look?: Look) =>
  tag('ellipse', { cx, cy, rx, ry, fill, ...look });

export const dot = (x: number, y: number, radius: number, fill: string, look?: Look) =>
  oval(x, y, radius, radius, fill, look);

export const shape = (d: string, fill: string, look?: Look) => tag('path', { d, fill, ...look });

export const line = (d: string, colour: string, width: number, look?: Look) =>
  shape(d, 'none', { ...pen(colour, width), ...look });

export const words = (x: number, y: number, size: number, text: string, look?: Look) =>
  tag('text', { x, y, 'font-size': size, 'text-anchor': 'middle', ...look }, escapeHtml(text));

export const moved = (transform: string, ...inside: Shapes[]) => tag('g', { transform }, inside);

export const BOLD = { 'font-weight': 700 };
export const ROUNDED = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };

export function svgFile({ width, height }: Size, ...inside: Shapes[]): Buffer {
  const look = { width, height, 'font-family': 'Helvetica, Arial, sans-serif' };
  return Buffer.from(tag('svg', { xmlns: 'http://www.w3.org/2000/svg', ...look }, inside));
}
