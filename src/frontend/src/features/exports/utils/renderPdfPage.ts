import { getDocument, GlobalWorkerOptions, PDFWorker } from 'pdfjs-dist'
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url'

/** Pixels per PDF point. */
const RENDER_SCALE = 2

GlobalWorkerOptions.workerSrc = workerUrl
const worker = new PDFWorker()

/** Draws page `pageNumber`, counted from 1, of the PDF in `content`. */
export async function renderPdfPage(
  content: Blob,
  pageNumber: number
): Promise<{ imageUrl: string; pageCount: number }> {
  const pdf = await getDocument({ data: await content.arrayBuffer(), worker }).promise
  try {
    const page = await pdf.getPage(pageNumber)
    const viewport = page.getViewport({ scale: RENDER_SCALE })
    const canvas = document.createElement('canvas')
    canvas.width = viewport.width
    canvas.height = viewport.height
    await page.render({ canvas, viewport }).promise
    return { imageUrl: canvas.toDataURL(), pageCount: pdf.numPages }
  } finally {
    await pdf.destroy()
  }
}
