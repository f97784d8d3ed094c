import { checkPrerequisites } from './launcher/prerequisites.js';

checkPrerequisites();
