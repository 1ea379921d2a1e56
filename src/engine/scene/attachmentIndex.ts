import type { Attachment, Connector } from '@/model';

const NONE: readonly Connector[] = [];

/** Finds the lines and arrows whose ends name an item, whether or not that item is still there. */
export function createAttachmentIndex() {
  const byTarget = new Map<string, Set<Connector>>();

  function attach(end: Attachment | null, connector: Connector) {
    if (end) byTarget.set(end.id, (byTarget.get(end.id) ?? new Set<Connector>()).add(connector));
  }

  function detach(end: Attachment | null, connector: Connector) {
    if (!end) return;
    const attached = byTarget.get(end.id);
    if (attached?.delete(connector) && attached.size === 0) byTarget.delete(end.id);
  }

  return {
    insert(connector: Connector): void {
      attach(connector.from, connector);
      attach(connector.to, connector);
    },

    remove(connector: Connector): void {
      detach(connector.from, connector);
      detach(connector.to, connector);
    },

    attachedTo(id: string): readonly Connector[] {
      const attached = byTarget.get(id);
      return attached ? [...attached] : NONE;
    },
  };
}
