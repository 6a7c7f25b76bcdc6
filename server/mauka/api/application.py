"""Assembly of the FastAPI application."""

from fastapi import FastAPI

from mauka.database import create_database_engine
from mauka.settings import Settings


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(title="Mauka")
    app.state.engine = create_database_engine(settings.database_url)
    return app
