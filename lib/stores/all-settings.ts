// An import is evaluated at its first use, which would be too late to load a setting. These run at once.
import '@/lib/i18n';
import './backup-store';
import './clock-store';
import './device-store';
import './entitlement-store';
import './handover-store';
import './invoice-store';
import './pin-store';
import './preferences-store';
import './reminder-store';
import './sync-store';
