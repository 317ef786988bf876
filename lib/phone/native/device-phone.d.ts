import type { Phone } from '../phone';

export declare const devicePhone: Phone;
