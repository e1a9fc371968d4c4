"""Prints an HTML file to an A4 PDF without margins. Usage: print_in_webkit.py HTML_PATH PDF_PATH"""

import sys
from pathlib import Path

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

TIMEOUT_SECONDS = 240


def create_print_operation(web_view: WebKit2.WebView, pdf_path: Path) -> WebKit2.PrintOperation:
    settings = Gtk.PrintSettings()
    settings.set_printer("Print to File")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, "pdf")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, pdf_path.as_uri())
    page_setup = Gtk.PageSetup()
    page_setup.set_paper_size(Gtk.PaperSize.new(Gtk.PAPER_NAME_A4))
    page_setup.set_top_margin(0, Gtk.Unit.POINTS)
    page_setup.set_bottom_margin(0, Gtk.Unit.POINTS)
    page_setup.set_left_margin(0, Gtk.Unit.POINTS)
    page_setup.set_right_margin(0, Gtk.Unit.POINTS)
    return WebKit2.PrintOperation(web_view=web_view, print_settings=settings, page_setup=page_setup)


def print_html(html_path: Path, pdf_path: Path) -> None:
    errors: list[str] = []
    web_view = WebKit2.WebView()
    window = Gtk.OffscreenWindow(child=web_view)
    operation = create_print_operation(web_view, pdf_path)

    def report_error(message: str) -> None:
        errors.append(message)
        Gtk.main_quit()

    def handle_load_change(_web_view: WebKit2.WebView, event: WebKit2.LoadEvent) -> None:
        if event == WebKit2.LoadEvent.FINISHED:
            operation.print_()

    operation.connect("finished", lambda _operation: Gtk.main_quit())
    operation.connect("failed", lambda _operation, error: report_error(error.message))
    web_view.connect("load-failed", lambda _view, _event, _uri, error: report_error(error.message))
    web_view.connect("load-changed", handle_load_change)
    GLib.timeout_add_seconds(TIMEOUT_SECONDS, report_error, f"timeout after {TIMEOUT_SECONDS} s")
    window.show_all()
    web_view.load_uri(html_path.as_uri())
    Gtk.main()
    if errors:
        sys.exit(f"printing html_path {html_path} failed: {errors[0]}")


if __name__ == "__main__":
    print_html(Path(sys.argv[1]).resolve(), Path(sys.argv[2]).resolve())
