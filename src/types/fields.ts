import { z } from 'zod';

export const idSchema = z.string().min(1);

export const timestampSchema = z.iso.datetime();

export const createTextSchema = (
  label: string,
  maxLength: number,
): z.ZodString =>
  z.string().max(maxLength, `${label} must be at most ${maxLength} characters`);

export const createNameSchema = (maxLength: number): z.ZodString =>
  createTextSchema('Name', maxLength).min(1, 'Name is required');
